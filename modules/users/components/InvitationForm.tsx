import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireEmail, requireText } from '@/common/forms/validation';
import { InvitationResult } from './InvitationResult';

const invitationSchema = z.object({ displayName: requireText(), email: requireEmail() });

interface InvitationFormProps {
  title: string;
  /** Defaults to `name`. */
  subtitle?: string;
  notice: string;
  /** Without it, the form asks for a name. */
  name?: string;
  email?: string | null;
  onSubmit(input: z.output<typeof invitationSchema>): Promise<Schemas['InvitedUser']>;
}

/** Asks where to send an invitation, then offers its link for sharing. */
export function InvitationForm({
  title,
  subtitle,
  notice,
  name,
  email,
  onSubmit,
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation('users');
  const [invitedUser, setInvitedUser] = useState<Schemas['InvitedUser']>();
  const form = useAppForm({
    schema: invitationSchema,
    defaultValues: { displayName: name ?? '', email: email ?? '' },
    onSubmit: async (input) => setInvitedUser(await onSubmit(input)),
  });
  if (invitedUser) return <InvitationResult user={invitedUser} />;

  return (
    <FormScreen form={form} title={title} subtitle={subtitle ?? name} submitLabel={t('send')}>
      {name === undefined && (
        <TextField control={form.control} name="displayName" label={t('fields.name')} kind="name" autoFocus />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        hint={t('emailHint')}
        kind="email"
        autoFocus={name !== undefined && !email}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Notice message={notice} />
    </FormScreen>
  );
}
