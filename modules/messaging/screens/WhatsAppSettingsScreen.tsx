import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank } from '@/common/forms/validation';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { CopyableText } from '../components/CopyableText';
import { TemplateStatusList } from '../components/TemplateStatusList';

type Connection = Schemas['WhatsAppConnection'];

const metaIdSchema = allowBlank(z.string().regex(/^\d{1,64}$/, 'invalid_phone_number_id'));
const numberSchema = z.object({
  whatsappPhoneNumberId: metaIdSchema,
  whatsappBusinessAccountId: metaIdSchema,
});

function PhoneNumberIdSheet({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('messaging');
  const updateUnit = useApiMutation('patch', '/units/{id}');
  const form = useAppForm({
    schema: numberSchema,
    defaultValues: {
      whatsappPhoneNumberId: connection.phoneNumberId ?? '',
      whatsappBusinessAccountId: connection.businessAccountId ?? '',
    },
    async onSubmit(_input, changes) {
      if (changes) await updateUnit.mutateAsync({ path: { id: connection.unitId }, body: changes });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('connection.numberTitle')} onClose={onClose}>
      <TextField
        control={form.control}
        name="whatsappPhoneNumberId"
        label={t('connection.phoneNumberId')}
        hint={t('connection.phoneNumberIdHint')}
        kind="integer"
        autoFocus
      />
      <TextField
        control={form.control}
        name="whatsappBusinessAccountId"
        label={t('connection.businessAccountId')}
        hint={t('connection.businessAccountIdHint')}
        kind="integer"
      />
    </FormSheet>
  );
}

function ConnectionStatus({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('messaging');
  const sheet = useDisclosure();
  const { canSend, isSenderConfigured, isWebhookConfigured, phoneNumberId, canEditPhoneNumberId } =
    connection;
  const renderState = (isOn: boolean): ReactElement => (
    <Badge label={t(isOn ? 'connection.on' : 'connection.off')} tone={isOn ? 'success' : 'neutral'} />
  );

  return (
    <>
      <Notice
        tone={canSend ? 'success' : 'warning'}
        message={t(canSend ? 'connection.onNotice' : 'connection.offExplanation')}
      />
      <Section title={t('connection.numberTitle')}>
        <RowGroup>
          <ListRow
            title={t('connection.phoneNumberId')}
            subtitle={phoneNumberId ?? t('connection.notSet')}
            leading={<IconTile icon="logo-whatsapp" tone="success" />}
            onPress={canEditPhoneNumberId ? sheet.open : undefined}
          />
          <ListRow
            title={t('connection.businessAccountId')}
            subtitle={connection.businessAccountId ?? t('connection.notSet')}
            leading={<IconTile icon="business-outline" />}
            onPress={canEditPhoneNumberId ? sheet.open : undefined}
          />
        </RowGroup>
        {!canEditPhoneNumberId && (
          <Text variant="secondary" color="secondaryText">
            {t('connection.setByFranchisor')}
          </Text>
        )}
      </Section>
      {canSend && (
        <CopyableText
          title={t('selfService.title')}
          hint={t('selfService.hint')}
          text={t('selfService.invitation')}
        />
      )}
      <Section title={t('connection.serverTitle')}>
        <RowGroup>
          <ListRow
            title={t('connection.sending')}
            leading={<IconTile icon="paper-plane-outline" />}
            trailing={renderState(isSenderConfigured)}
          />
          <ListRow
            title={t('connection.receiving')}
            leading={<IconTile icon="chatbubbles-outline" />}
            trailing={renderState(isWebhookConfigured)}
          />
        </RowGroup>
        {!(isSenderConfigured && isWebhookConfigured) && (
          <Text variant="secondary" color="secondaryText">
            {t('connection.askOperator')}
          </Text>
        )}
      </Section>
      <CopyableText
        title={t('connection.webhookTitle')}
        hint={t('connection.webhookHint')}
        text={connection.webhookUrl}
      />
      {sheet.isOpen && <PhoneNumberIdSheet connection={connection} onClose={sheet.close} />}
    </>
  );
}

export function WhatsAppSettingsScreen(): ReactElement {
  const { t } = useTranslation('messaging');
  return (
    <ScrollScreen title={t('connection.title')}>
      <QueryView query={useApiQuery('/whatsapp-connection', {})} skeleton={[1, 2, 'card']}>
        {(connection) => <ConnectionStatus connection={connection} />}
      </QueryView>
      <TemplateStatusList />
    </ScrollScreen>
  );
}
