import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Option } from '@/common/components/controls/SegmentedControl';
import type { QueryState } from '@/common/feedback/QueryView';
import { useSession } from '@/common/session/useSession';
import { useLanguage } from '@/i18n';

type RegionOptions = Record<'countries' | 'currencies' | 'timeZones', Option<string>[]>;

/** "America/Sao_Paulo" gives "Sao Paulo". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** -180 gives "UTC−03:00". */
export function formatUtcOffset(minuteCount: number): string {
  const time = new Date(Math.abs(minuteCount) * 60_000).toISOString().slice(11, 16);
  return `UTC${minuteCount < 0 ? '−' : '+'}${time}`;
}

export function useRegionOptions(): RegionOptions & { query: QueryState<unknown> } {
  const query = useApiQuery('/region-options', { query: { language: useLanguage() } });
  const { countries = [], currencies = [], timeZones = [] } = query.data ?? {};
  const { unit } = useSession();
  const getDistance = (timeZone: { utcOffsetMinutes: number }): number =>
    Math.abs(timeZone.utcOffsetMinutes - unit.utcOffsetMinutes);
  const nearestTimeZones = [...timeZones].sort(
    (first, second) =>
      getDistance(first) - getDistance(second) ||
      (getTimeZoneCity(first.name) < getTimeZoneCity(second.name) ? -1 : 1),
  );
  return {
    query,
    countries: countries.map(({ code, name }) => ({ value: code, label: name })),
    currencies: currencies.map(({ code, name }) => ({ value: code, label: name, description: code })),
    timeZones: nearestTimeZones.map(({ name, utcOffsetMinutes }) => ({
      value: name,
      label: getTimeZoneCity(name),
      description: `${name.split('/')[0]} · ${formatUtcOffset(utcOffsetMinutes)}`,
    })),
  };
}
