import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Card } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { openInUnit } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { languageOptions } from '@/i18n';
import { CreditBalanceCard } from '@/modules/orders';
import { RoyaltiesRow } from '@/modules/royalties';
import { ScorecardRow } from '@/modules/scorecard';
import { formatUtcOffset, getTimeZoneCity } from '@/modules/units';
import { UnitAdmins } from '@/modules/users';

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
            {unit.parentUnitId !== null && (
              <>
                <ScorecardRow unitId={id} />
                <RoyaltiesRow unitId={id} />
              </>
            )}
            <UnitAdmins unitId={id} unitName={unit.name} />
            <ProfileSection unit={unit} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
