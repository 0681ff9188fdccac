import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { GuardianPickerSheet, PersonPickerSheet } from '@/modules/people';
import { UnitPickerSheet } from '@/modules/units';
import { openInvitation, type InvitationParams } from '../openInvitation';

/** The open sheet: the choice of role, then the unit of an admin or the person of another role. */
export type InviteeStep = 'role' | 'unit' | 'teacher' | 'student' | 'guardian' | null;

const iconByRole: Record<Schemas['Role'], IconName> = {
  franchisor: 'business-outline',
  admin: 'briefcase-outline',
  secretary: 'call-outline',
  teacher: 'easel-outline',
  student: 'school-outline',
  guardian: 'people-outline',
};

interface InviteeSheetsProps {
  step: InviteeStep;
  onStepChange(step: InviteeStep): void;
}

/** Finds out whom to invite, then opens the invitation form. */
export function InviteeSheets({ step, onStepChange }: InviteeSheetsProps): ReactElement | null {
  const { t } = useTranslation(['users', 'common']);
  const isNetwork = useSession().audience === 'network';
  const { hasPermission } = usePermissions();
  const closeSheet = (): void => onStepChange(null);
  const openForm = (params: InvitationParams): void =>
    closeSheetThen(closeSheet, () => openInvitation(params));
  const createAction = (role: Schemas['Role'], onPress: () => void): SheetAction => ({
    label: t(`common:roles.${role}`),
    description: t(`access.${role}`),
    icon: iconByRole[role],
    onPress,
  });

  if (step === null) return null;
  if (step === 'unit') {
    return (
      <UnitPickerSheet
        title={t('pick.unit')}
        onSelect={(unit) => openForm({ role: 'admin', unitId: unit.id, unitName: unit.name })}
        onClose={closeSheet}
      />
    );
  }
  if (step === 'guardian') {
    return (
      <GuardianPickerSheet
        title={t('pick.guardian')}
        onSelect={(guardian) => openForm({ role: 'guardian', guardianId: guardian.id })}
        onClose={closeSheet}
      />
    );
  }
  if (step !== 'role') {
    return (
      <PersonPickerSheet
        kind={step}
        title={t(`pick.${step}`)}
        onSelect={(person) => openForm({ role: step, personId: person.id })}
        onClose={closeSheet}
      />
    );
  }
  const staffActions = [
    createAction('teacher', () => onStepChange('teacher')),
    ...(['secretary', 'admin'] as const).map((role) => createAction(role, () => openInvitation({ role }))),
  ];
  const actions = isNetwork
    ? [
        createAction('admin', () => onStepChange('unit')),
        createAction('franchisor', () => openInvitation({ role: 'franchisor' })),
      ]
    : [
        ...(['student', 'guardian'] as const).map((role) => createAction(role, () => onStepChange(role))),
        ...(hasPermission('staff.manage') ? staffActions : []),
      ];
  return (
    <ActionSheet
      title={t('pick.role')}
      subtitle={isNetwork ? t('pick.networkHint') : undefined}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
