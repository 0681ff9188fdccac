import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { BrandCard, RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useSession } from '@/common/session/useSession';
import type { dashboard } from '@/i18n/resources/dashboard/en';

interface Step {
  name: keyof typeof dashboard.firstSteps.steps;
  icon: IconName;
  href: string;
  isDone?: boolean;
  /** An earlier step must be done first. */
  isBlocked?: boolean;
}

interface FirstStepsProps {
  progress: NonNullable<Schemas['Dashboard']['firstSteps']>;
  units: Schemas['UnitFigures'][];
}

function listSchoolSteps(progress: FirstStepsProps['progress']): Step[] {
  const { hasTeacher, hasClass, hasStudent, hasAutoCollect, hasTransferDetails } = progress;
  return [
    { name: 'teacher', icon: 'person-add-outline', href: '/people/new?kind=teacher', isDone: hasTeacher },
    {
      name: 'class',
      icon: 'calendar-outline',
      href: '/classes/new',
      isDone: hasClass,
      isBlocked: !hasTeacher,
    },
    { name: 'student', icon: 'people-outline', href: '/people/new?kind=student', isDone: hasStudent },
    { name: 'billing', icon: 'repeat-outline', href: '/settings/auto-collection', isDone: hasAutoCollect },
    {
      name: 'transferDetails',
      icon: 'qr-code-outline',
      href: '/settings/payment-details',
      isDone: hasTransferDetails,
    },
    {
      name: 'enrolment',
      icon: 'school-outline',
      href: '/enrolments/new',
      isBlocked: !hasClass || !hasStudent,
    },
    { name: 'import', icon: 'cloud-upload-outline', href: '/import' },
  ];
}

function listNetworkSteps({ progress, units }: FirstStepsProps): Step[] {
  const [firstUnit] = units;
  return [
    { name: 'unit', icon: 'business-outline', href: '/units/new', isDone: firstUnit !== undefined },
    {
      name: 'admin',
      icon: 'key-outline',
      href: `/units/${firstUnit?.id}`,
      isDone: progress.hasAdmin,
      isBlocked: !firstUnit,
    },
    { name: 'catalogue', icon: 'book-outline', href: '/catalogue', isDone: progress.hasCatalogueItem },
  ];
}

function StepRow({ step: { name, icon, href, isDone, isBlocked } }: { step: Step }): ReactElement {
  const { t } = useTranslation('dashboard');
  const title = t(`firstSteps.steps.${name}.title`);
  if (isBlocked) {
    return (
      <ListRow
        title={title}
        titleColor="secondaryText"
        subtitle={t('firstSteps.blocked')}
        lineCount={2}
        leading={<IconTile icon={icon} tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={isDone ? t('firstSteps.done') : t(`firstSteps.steps.${name}.hint`)}
      lineCount={2}
      leading={<IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'primary'} />}
      onPress={() => router.navigate(href)}
    />
  );
}

/** Stands in for the indicators until the first enrolment or invoice. */
export function FirstSteps({ progress, units }: FirstStepsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const isNetwork = useSession().audience === 'network';
  const steps = isNetwork ? listNetworkSteps({ progress, units }) : listSchoolSteps(progress);
  return (
    <>
      <BrandCard>
        <Text variant="headline" role="heading" color="onBrand">
          {t(isNetwork ? 'firstSteps.networkTitle' : 'firstSteps.schoolTitle')}
        </Text>
        <Text variant="detail" color="onBrandSecondary">
          {t('firstSteps.message')}
        </Text>
      </BrandCard>
      <RowGroup>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} />
        ))}
      </RowGroup>
    </>
  );
}
