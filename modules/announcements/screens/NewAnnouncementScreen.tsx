import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { Section } from '@/common/components/layout/Section';
import { QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { ClassField } from '@/modules/classes';
import { AttachmentField } from '../components/AttachmentField';
import { AudiencePreview } from '../components/AudiencePreview';
import { useSendAnnouncement } from '../useSendAnnouncement';
import { announcementFormSchema } from '../validation/announcementForm';

export function NewAnnouncementScreen(): ReactElement {
  const { t } = useTranslation('announcements');
  const { classId, className = '' } = useLocalSearchParams<{ classId?: string; className?: string }>();
  const isNetwork = useSession().audience === 'network';
  const canChooseAudience = usePermissions().hasPermission('announcements.sendToUnit') && !isNetwork;
  const sendAnnouncement = useSendAnnouncement();
  const form = useAppForm({
    schema: announcementFormSchema,
    defaultValues: {
      audience: isNetwork ? 'everyone' : 'class',
      schoolClass: classId ? { id: classId, name: className } : null,
      title: '',
      text: '',
      file: null,
      sendsCopies: true,
    },
    async onSubmit(input) {
      const { id } = await sendAnnouncement(input);
      showToast(t('form.sent'));
      router.replace(`/announcements/${id}`);
    },
  });
  const { control, setValue } = form;
  const [audience, schoolClass, file, sendsCopies] = useWatch({
    control,
    name: ['audience', 'schoolClass', 'file', 'sendsCopies'],
  });
  const isForClass = audience === 'class';
  const hasAudience = !isForClass || schoolClass !== null;
  const preview = useApiPreview(
    '/announcements/preview',
    hasAudience ? { body: { classId: isForClass ? schoolClass?.id : undefined, sendsCopies } } : null,
  );

  return (
    <FormScreen
      form={form}
      title={t('form.title')}
      subtitle={isNetwork ? t('audiences.network') : undefined}
      submitLabel={t('form.send')}
      needsConnection
    >
      {canChooseAudience && (
        <ChoiceField
          control={control}
          name="audience"
          label={t('form.audience')}
          options={[
            { value: 'class', label: t('audiences.class') },
            { value: 'everyone', label: t('audiences.unit') },
          ]}
        />
      )}
      {isForClass && <ClassField control={control} name="schoolClass" label={t('form.class')} />}
      <TextField control={control} name="title" label={t('form.subject')} kind="sentence" />
      <TextField control={control} name="text" label={t('form.text')} kind="paragraph" />
      <AttachmentField
        file={file}
        onChange={(nextFile) => setValue('file', nextFile, { shouldDirty: true })}
      />
      <SwitchField
        control={control}
        name="sendsCopies"
        label={t('form.sendsCopies')}
        hint={t('form.sendsCopiesHint')}
      />
      {hasAudience && (
        <Section title={t('preview.title')}>
          <QueryView query={preview.query} skeleton={['card']}>
            {(data) => <AudiencePreview preview={data} />}
          </QueryView>
        </Section>
      )}
    </FormScreen>
  );
}
