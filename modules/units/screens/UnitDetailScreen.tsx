import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { DetailRow } from '@/common/components/DetailRow';
import { IconButton } from '@/common/components/IconButton';
import { ScrollScreen } from '@/common/components/Screen';
import { Section } from '@/common/components/Section';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { languageOptions } from '@/i18n';
import { UnitAdmins } from '@/modules/accounts/components/UnitAdmins';
import { openInUnit } from '@/modules/navigation/useOpenRecord';
import { CreditBalanceCard } from '@/modules/orders/components/CreditBalanceCard';
import { formatUtcOffset, getTimeZoneCity } from '../useRegionOptions';

interface UnitProps {
  unit: Schemas['Unit'];
}

function ProfileSection({ unit }: UnitProps): ReactElement {
  const { t } = useTranslation('units');
  const { formatPhone } = useFormatter();
  const languageName = languageOptions.find((option) => option.value === unit.language)?.label;
  return (
    <Section title={t('sections.profile')}>
      <Card>
        <DetailRow label={t('fields.legalName')} value={unit.legalName ?? '–'} />
        <DetailRow label={t('fields.taxId')} value={unit.taxId ?? '–'} />
        <DetailRow label={t('fields.address')} value={unit.address ?? '–'} />
        <DetailRow label={t('fields.phone')} value={unit.phone ? formatPhone(unit.phone) : '–'} />
        <DetailRow
          label={t('fields.timeZone')}
          value={joinDetails(getTimeZoneCity(unit.timeZone), formatUtcOffset(unit.utcOffsetMinutes))}
        />
        <DetailRow label={t('fields.currency')} value={unit.currency} />
        <DetailRow label={t('fields.language')} value={languageName ?? '–'} />
      </Card>
    </Section>
  );
}

export function UnitDetailScreen(): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const { audience } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const unitQuery = useApiQuery('/units/{id}', { path: { id } });
  const loadedUnit = hasContent(unitQuery) ? unitQuery.data : undefined;

  return (
    <ScrollScreen
      title={loadedUnit?.name ?? t('unit')}
      subtitle={loadedUnit && t('studentCount', { count: loadedUnit.activeStudentCount })}
      isReadOnlyOffline
      actions={
        loadedUnit && (
          <IconButton
            icon="create-outline"
            label={t('common:edit')}
            onPress={() => router.push(`/units/${id}/edit`)}
          />
        )
      }
    >
      <QueryView query={unitQuery} skeleton={['card', 2, 'card']}>
        {(unit) => (
          <>
            {unit.parentUnitId !== null && (
              <CreditBalanceCard unit={unit} onPress={() => router.push(`/units/${id}/credit`)} />
            )}
            {audience === 'network' && unit.parentUnitId !== null && (
              <Button
                label={t('open')}
                icon="enter-outline"
                needsConnection
                onPress={() => openInUnit(id, '/')}
              />
            )}
            <UnitAdmins unitId={id} unitName={unit.name} />
            <ProfileSection unit={unit} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
