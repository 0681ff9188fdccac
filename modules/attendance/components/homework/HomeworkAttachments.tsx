import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_UPLOAD_BYTES } from '@/common/api/uploadFile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Row } from '@/common/components/layout/Layout';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { TextField } from '@/common/forms/TextField';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import {
  MAX_FILE_COUNT,
  MAX_LINK_COUNT,
  type HomeworkFormOutput,
  type HomeworkFormValues,
} from '../../validation/homeworkForm';

interface HomeworkAttachmentsProps {
  control: Control<HomeworkFormValues, unknown, HomeworkFormOutput>;
}

export function HomeworkAttachments({ control }: HomeworkAttachmentsProps): ReactElement {
  const { t } = useTranslation(['homework', 'classMaterials', 'common', 'errors']);
  const links = useFieldArray({ control, name: 'links' });
  const files = useFieldArray({ control, name: 'files' });
  const sourceSheet = useDisclosure();

  function addFile(pickedFile: PickedFile): void {
    if ((pickedFile.size ?? 0) > MAX_UPLOAD_BYTES) showToast(t('errors:payload_too_large'), 'error');
    else files.append({ name: pickedFile.name, pickedFile }, { shouldFocus: false });
  }

  return (
    <>
      {links.fields.map(({ id }, index) => (
        <TextField
          key={id}
          control={control}
          name={`links.${index}.url`}
          kind="url"
          label={t('classMaterials:kinds.link')}
          placeholder="https://"
          trailing={
            <IconButton
              icon="close"
              size="md"
              color="secondaryText"
              label={t('form.removeLink')}
              onPress={() => links.remove(index)}
            />
          }
        />
      ))}
      {files.fields.map(({ id, name }, index) => (
        <Notice
          key={id}
          icon="attach-outline"
          message={name}
          action={{
            label: t('common:remove'),
            accessibilityLabel: t('classMaterials:remove.label', { title: name }),
            onPress: () => files.remove(index),
          }}
        />
      ))}
      <Row gap="sm" wraps>
        <Button
          label={t('form.addLink')}
          icon="link-outline"
          variant="tonal"
          size="small"
          grows
          disabled={links.fields.length >= MAX_LINK_COUNT}
          onPress={() => links.append({ url: '' })}
        />
        <Button
          label={t('form.addFile')}
          icon="attach-outline"
          variant="tonal"
          size="small"
          grows
          disabled={files.fields.length >= MAX_FILE_COUNT}
          onPress={sourceSheet.open}
        />
      </Row>
      {sourceSheet.isOpen && (
        <AttachmentSheet
          title={t('form.addFile')}
          subtitle={t('classMaterials:typesHint')}
          kinds={['image', 'pdf', 'audio']}
          onPick={addFile}
          onClose={sourceSheet.close}
        />
      )}
    </>
  );
}
