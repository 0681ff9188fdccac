import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { EditPackageSheet } from '../components/EditPackageSheet';
import { EndPackageSheet } from '../components/EndPackageSheet';

type HourPackage = Schemas['HourPackage'];
type SheetName = 'menu' | 'edit' | 'settlement' | 'void';

interface PackageActions {
  hasMenu: boolean;
  openSheet(name: SheetName): void;
  sheet: ReactNode;
}

/** The office's menu of a package, and the sheets that it opens. */
export function usePackageActions(hourPackage: HourPackage | undefined): PackageActions {
  const { t } = useTranslation('hourPackages');
  const confirm = useConfirm();
  const [sheetName, openSheet] = useState<SheetName | null>(null);
  const onClose = (): void => openSheet(null);
  const settlementUndo = useApiMutation('post', '/hour-packages/{id}/undo-settlement', {
    onSuccess: () => showToast(t('undoSettlement.done')),
    onError: showErrorToast,
  });

  async function undoSettlement(id: string): Promise<void> {
    const title = t('undoSettlement.title');
    if (await confirm({ title, message: t('undoSettlement.message'), confirmLabel: title })) {
      settlementUndo.mutate({ path: { id } });
    }
  }

  function listActions({ id, studentId, teacherId, allowedActions }: HourPackage): SheetAction[] {
    const actionsByName: Partial<Record<Schemas['HourPackageAction'], SheetAction[]>> = {
      edit: [
        { label: t('actions.edit'), icon: 'create-outline', onPress: () => openSheet('edit') },
        {
          label: t('actions.availability'),
          icon: 'calendar-outline',
          onPress: () => router.push(`/availability?teacherId=${teacherId}`),
        },
      ],
      renew: [
        {
          label: t('actions.renew'),
          icon: 'add-circle-outline',
          onPress: () => router.push(`/hour-packages/new?studentId=${studentId}`),
        },
      ],
      settle: [
        { label: t('settlement.title'), icon: 'wallet-outline', onPress: () => openSheet('settlement') },
      ],
      undo_settlement: [
        { label: t('undoSettlement.title'), icon: 'arrow-undo-outline', onPress: () => undoSettlement(id) },
      ],
      void: [
        {
          label: t('void.title'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => openSheet('void'),
        },
      ],
    };
    return allowedActions.flatMap((name) => actionsByName[name] ?? []);
  }

  function renderSheet(): ReactNode {
    if (!hourPackage || !sheetName) return null;
    if (sheetName === 'edit') return <EditPackageSheet hourPackage={hourPackage} onClose={onClose} />;
    if (sheetName !== 'menu')
      return <EndPackageSheet hourPackage={hourPackage} action={sheetName} onClose={onClose} />;
    return (
      <ActionSheet
        title={t('title')}
        subtitle={hourPackage.studentName}
        actions={listActions(hourPackage)}
        onClose={onClose}
      />
    );
  }

  return {
    hasMenu: hourPackage !== undefined && listActions(hourPackage).length > 0,
    openSheet,
    sheet: renderSheet(),
  };
}
