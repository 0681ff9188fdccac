import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { OptionRows } from '@/common/components/sheets/OptionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { QueryView } from '@/common/feedback/QueryView';
import { readBlockers, readEnrolmentChoices, type EnrolmentChoices } from '../contractBlockers';
import { BlockerList } from './BlockerList';
import { ContractPreviewSheet } from './ContractPreviewSheet';
import { FirstTemplatePrompt } from './FirstTemplatePrompt';

interface ContractSheetProps {
  student: Schemas['Person'];
  onClose(): void;
}

/** Asks for a template, then for an enrolment when the server needs one, and lists what blocks the contract. */
export function ContractSheet({ student, onClose }: ContractSheetProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const templatesQuery = useApiQuery('/templates', { query: { limit: 200 } });
  const [chosenTemplateId, setChosenTemplateId] = useState<string>();
  const [enrolments, setEnrolments] = useState<EnrolmentChoices>();
  const [chosenEnrolmentId, setChosenEnrolmentId] = useState<string>();
  const openScreen = (href: string): void => closeSheetThen(onClose, () => router.push(href));
  const askForEnrolment = (error: Error): void => setEnrolments(readEnrolmentChoices(error) ?? enrolments);
  const preview = useApiMutation('post', '/documents/preview', { onError: askForEnrolment });
  const generation = useApiMutation('post', '/documents', {
    onSuccess: ({ id }) => openScreen(`/documents/${id}`),
    onError: askForEnrolment,
  });

  const templates = templatesQuery.data?.items ?? [];
  const ownTemplate = templates.find(({ unitId }) => unitId === student.unitId);
  const suggestedTemplate = templates.find(({ isDefault }) => isDefault) ?? ownTemplate ?? templates[0];
  const templateId = chosenTemplateId ?? suggestedTemplate?.id;
  const enrolmentId = chosenEnrolmentId ?? enrolments?.[0]?.id;
  const error = generation.error ?? preview.error;
  const blockers = readBlockers(error);

  function resetRequests(): void {
    generation.reset();
    preview.reset();
  }

  if (blockers && templateId) {
    return (
      <Sheet
        layout="rows"
        title={t('contract.blockedTitle')}
        subtitle={t('contract.blockedHint')}
        onClose={onClose}
        footer={<Button label={t('common:back')} variant="tonal" onPress={resetRequests} />}
      >
        <BlockerList blockers={blockers} student={student} templateId={templateId} onOpen={openScreen} />
      </Sheet>
    );
  }

  const body = templateId && { templateId, studentId: student.id, enrolmentId };
  const footer = body ? (
    <>
      {error && !readEnrolmentChoices(error) && <Notice tone="error" message={getErrorMessage(error)} />}
      {!preview.data && (
        <Button
          label={t('contract.preview')}
          variant="tonal"
          isLoading={preview.isPending}
          needsConnection
          onPress={() => preview.mutate({ body })}
        />
      )}
      <Button
        label={t('contract.generate')}
        isLoading={generation.isPending}
        needsConnection
        onPress={() => generation.mutate({ body })}
      />
    </>
  ) : undefined;

  if (preview.data && footer) {
    return <ContractPreviewSheet preview={preview.data} footer={footer} onClose={resetRequests} />;
  }

  const templateOptions = templates.map(({ id, name, isDefault, format }) => ({
    value: id,
    label: name,
    description: isDefault ? t('template.default') : t(`formats.${format}`),
    icon: 'document-text-outline' as const,
  }));

  return (
    <Sheet
      layout="rows"
      title={t(enrolments ? 'contract.chooseEnrolment' : 'contract.title')}
      subtitle={student.fullName}
      onClose={onClose}
      footer={footer}
    >
      {enrolments ? (
        <OptionRows
          options={enrolments.map(({ id, className }) => ({
            value: id,
            label: className,
            icon: 'school-outline',
          }))}
          value={enrolmentId}
          onChange={setChosenEnrolmentId}
        />
      ) : (
        <QueryView query={templatesQuery} skeleton={[2]}>
          {({ items }) =>
            items.length > 0 ? (
              <OptionRows options={templateOptions} value={templateId} onChange={setChosenTemplateId} />
            ) : (
              <FirstTemplatePrompt onAdded={setChosenTemplateId} />
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
