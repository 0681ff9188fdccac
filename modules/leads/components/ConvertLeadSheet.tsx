import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { ApiInput, Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { DuplicateSheet, useDuplicateCheck } from '@/modules/merge';
import { PersonPickerSheet } from '@/modules/people';

const conversionSchema = z.object({ fullName: requireText() });

interface ConvertLeadSheetProps {
  lead: Pick<Schemas['Lead'], 'id' | 'name'>;
  onClose(): void;
}

/** Confirms the name, because a WhatsApp profile name is often a nickname, then continues into enrolment. */
export function ConvertLeadSheet({ lead, onClose }: ConvertLeadSheetProps): ReactElement {
  const { t } = useTranslation(['leads', 'familyEnrolments']);
  const convertLead = useApiMutation('post', '/leads/{id}/convert');
  const duplicateCheck = useDuplicateCheck();
  const studentPicker = useDisclosure();

  async function submitConversion(
    body: ApiInput<'post', '/leads/{id}/convert'>['body'],
    message: string,
  ): Promise<void> {
    const { studentId } = await convertLead.mutateAsync({ path: { id: lead.id }, body });
    playSuccessHaptic();
    showToast(message);
    closeSheetThen(onClose, () => router.push(`/enrolments/new?studentId=${studentId}`));
  }

  function linkStudent(studentId: string, name: string): Promise<void> {
    return submitConversion({ studentId }, t('toasts.linked', { name }));
  }

  const form = useAppForm({
    schema: conversionSchema,
    defaultValues: { fullName: lead.name },
    onSubmit: ({ fullName }) =>
      duplicateCheck.submitRecord({
        createRecord: (allowDuplicate) =>
          submitConversion({ fullName, allowDuplicate }, t('toasts.converted', { name: fullName })),
        selectExisting: ({ id, name }) => linkStudent(id, name),
      }),
  });

  return (
    <FormSheet
      form={form}
      title={t('convert.action')}
      subtitle={t('convert.effect')}
      submitLabel={t('convert.submit')}
      onClose={onClose}
    >
      <TextField control={form.control} name="fullName" label={t('convert.fullName')} kind="name" />
      <Button
        label={t('convert.link')}
        icon="link-outline"
        variant="text"
        isLoading={convertLead.isPending && !form.isSubmitting}
        onPress={studentPicker.open}
      />
      <Button
        label={t('familyEnrolments:title')}
        icon="people-outline"
        variant="text"
        onPress={() => closeSheetThen(onClose, () => router.push(`/enrolments/family?leadId=${lead.id}`))}
      />
      <DuplicateSheet check={duplicateCheck} form={form} usableKind="student" />
      {studentPicker.isOpen && (
        <PersonPickerSheet
          kind="student"
          title={t('convert.link')}
          onSelect={({ id, fullName }) =>
            closeSheetThen(studentPicker.close, () => linkStudent(id, fullName).catch(showErrorToast))
          }
          onClose={studentPicker.close}
        />
      )}
    </FormSheet>
  );
}
