import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';
import { TemplatePreview } from '../components/TemplatePreview';

type TemplateKind = 'due' | 'overdue';

const templateSchema = requireText(1024);
const nameSchema = requireText(512).pipe(z.string().regex(/^[a-z0-9_]+$/, 'invalid_template_name'));
// The form's fields have the names of the settings, so that the server's errors appear beside them.
const settingsSchema = z.object({
  messageTemplate: templateSchema,
  messageTemplateName: nameSchema,
  overdueMessageTemplate: templateSchema,
  overdueMessageTemplateName: nameSchema,
});
const fieldByKind = { due: 'messageTemplate', overdue: 'overdueMessageTemplate' } as const;

const tagKeys = {
  'payer.fullName': 'payer',
  'student.fullName': 'student',
  'unit.name': 'school',
  amount: 'amount',
  dueDate: 'dueDate',
} as const satisfies Record<Schemas['MessageTag'], string>;

function TemplateForm({
  kind,
  templates,
}: {
  kind: TemplateKind;
  templates: Schemas['ReminderTemplates'];
}): ReactElement {
  const { t } = useTranslation('reminders');
  const saveSettings = useSaveSettings();
  const field = fieldByKind[kind];
  const nameField = `${field}Name` as const;
  const { defaultTemplate } = templates[kind];
  const form = useAppForm({
    schema: settingsSchema,
    defaultValues: {
      messageTemplate: templates.due.template,
      messageTemplateName: templates.due.name,
      overdueMessageTemplate: templates.overdue.template,
      overdueMessageTemplateName: templates.overdue.name,
    },
    async onSubmit(input, changes) {
      const isDefaultRestored = changes?.[field] === defaultTemplate;
      await saveSettings(input, isDefaultRestored ? { ...changes, [field]: null } : changes);
    },
  });
  const template = useWatch({ control: form.control, name: field });
  const selection = useRef({ start: template.length, end: template.length });
  const setTemplate = (text: string): void => form.setValue(field, text, { shouldDirty: true });

  function insertTag(tag: string): void {
    const textBeforeCursor = `${template.slice(0, selection.current.start)}{{${tag}}}`;
    setTemplate(textBeforeCursor + template.slice(selection.current.end));
    selection.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
  }

  return (
    <FormScreen form={form} title={t(`template.titles.${kind}`)}>
      <TextField
        control={form.control}
        name={field}
        label={t('template.wording')}
        hint={t('template.wordingHint')}
        kind="paragraph"
        style={styles.wording}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      <Row gap="sm" wraps>
        {templates.tags.map((tag) => (
          <Chip
            key={tag}
            icon="add"
            label={t(`template.tags.${tagKeys[tag]}`)}
            onPress={() => insertTag(tag)}
          />
        ))}
      </Row>
      <Section
        title={t('template.preview')}
        action={
          template === defaultTemplate
            ? undefined
            : { label: t('template.restore'), onPress: () => setTemplate(defaultTemplate) }
        }
      >
        <TemplatePreview template={template} showsRegistrationText />
      </Section>
      <TextField
        control={form.control}
        name={nameField}
        label={t('template.name')}
        hint={t('template.nameHint', { languageCode: templates.languageCode })}
        kind="code"
      />
    </FormScreen>
  );
}

export function ReminderTemplateScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'overdue' ? 'overdue' : 'due';
  return (
    <EditScreenLoader query={useApiQuery('/reminder-templates', {})} title={t(`template.titles.${kind}`)}>
      {(templates) => <TemplateForm kind={kind} templates={templates} />}
    </EditScreenLoader>
  );
}

const styles = StyleSheet.create({ wording: { minHeight: 168 } });
