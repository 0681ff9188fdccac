import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { PersonField } from '@/modules/people';
import { packageFormSchema } from '../validation/packageForms';

interface EditPackageSheetProps {
  hourPackage: Schemas['HourPackage'];
  onClose(): void;
}

export function EditPackageSheet({ hourPackage, onClose }: EditPackageSheetProps): ReactElement {
  const { t } = useTranslation(['hourPackages', 'common']);
  const { id, expiresOn, meetingUrl, teacherId, teacherName } = hourPackage;
  const updatePackage = useApiMutation('patch', '/hour-packages/{id}');
  const form = useAppForm({
    schema: packageFormSchema,
    defaultValues: {
      expiresOn: expiresOn ?? '',
      meetingUrl: meetingUrl ?? '',
      teacher: { id: teacherId, fullName: teacherName },
    },
    async onSubmit(_input, changes) {
      if (changes) await updatePackage.mutateAsync({ path: { id }, body: changes });
      showToast(t('common:saved'));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('actions.edit')}
      subtitle={hourPackage.studentName}
      needsConnection
      onClose={onClose}
    >
      <DateField
        control={control}
        name="expiresOn"
        label={t('fields.expiresOn')}
        hint={t('fields.expiresOnHint')}
      />
      <PersonField
        control={control}
        name="teacher"
        label={t('fields.teacher')}
        hint={t('fields.teacherHint')}
        kind="teacher"
      />
      <TextField control={control} name="meetingUrl" label={t('fields.meetingUrl')} kind="url" />
    </FormSheet>
  );
}
