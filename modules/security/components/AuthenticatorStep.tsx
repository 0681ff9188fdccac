import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { useDevice } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { createStyles, radii, spacing } from '@/common/theme';
import { codeSchema } from '../validation/reauthenticationForm';
import { AuthenticatorCodeField } from './CodeField';

const QR_CODE_SIZE = 168;

interface AuthenticatorStepProps {
  setup: Schemas['TwoFactorSetup'];
  onSubmit(values: { code: string }): Promise<unknown>;
}

export function AuthenticatorStep({
  setup: { secret, otpauthUrl },
  onSubmit,
}: AuthenticatorStepProps): ReactElement {
  const { t } = useTranslation('security');
  const styles = useStyles();
  const { openUrl } = useDevice();
  const form = useAppForm({ schema: codeSchema, defaultValues: { code: '' }, onSubmit });

  function openAuthenticator(): Promise<void> {
    return openUrl(otpauthUrl).catch(() => showToast(t('setup.noAuthenticator'), 'error'));
  }

  async function copyKey(): Promise<void> {
    await setStringAsync(secret);
    showToast(t('copied'));
  }

  return (
    <FormScreen form={form} title={t('setup.title')} submitLabel={t('setup.submit')} needsConnection>
      <Section title={t('setup.addStep')}>
        <Card>
          <Button
            label={t('setup.openAuthenticator')}
            icon="open-outline"
            variant="tonal"
            onPress={openAuthenticator}
          />
          <Text variant="secondary" color="secondaryText" align="center">
            {t('setup.alternatives')}
          </Text>
          <Column align="center" accessible role="img" aria-label={t('setup.qrCode')}>
            <QRCode value={otpauthUrl} size={QR_CODE_SIZE} quietZone={spacing.md} />
          </Column>
          <Row justify="space-between" style={styles.key}>
            <Text variant="label" selectable shrinks>
              {secret.replace(/.{4}(?!$)/g, '$& ')}
            </Text>
            <IconButton
              icon="copy-outline"
              size="md"
              color="primary"
              label={t('setup.copyKey')}
              onPress={copyKey}
            />
          </Row>
        </Card>
      </Section>
      <Section title={t('setup.confirmStep')}>
        <AuthenticatorCodeField
          control={form.control}
          name="code"
          hint={t('setup.otherDevices')}
          onSubmitEditing={form.submit}
        />
      </Section>
    </FormScreen>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
}));
