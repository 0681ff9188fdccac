import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/common/components/content/Logo';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { BrandGradient, Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { OfflineBanner } from '@/common/feedback/OfflineBanner';
import { FocusOrder } from '@/common/forms/FocusOrder';
import { formatServerAddress } from '@/common/server/serverAddress';
import { useServerStore, type Server } from '@/common/server/serverStore';
import { createStyles, shadows, spacing } from '@/common/theme';
import { PrivacyPolicyButton, SchoolLogo } from '@/modules/branding';
import { LanguageButton } from './LanguageButton';

// Keeps the card's button above the keyboard.
const KEYBOARD_CLEARANCE = 110;
const MAX_CARD_WIDTH = 440;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** While a school is being chosen: the candidate, or null for none. Defaults to the selected server. */
  server?: Server | null;
}

/** The brand header and floating card of the screens before sign-in. */
export function AuthLayout({ title, subtitle, server, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation(['auth', 'branding', 'common']);
  const selectedServer = useServerStore();
  const isSelected = server === undefined;
  const { url, info } = (isSelected ? selectedServer : server) ?? {};
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <StatusBar style="light" />
      <BrandGradient style={[styles.header, { paddingTop: insets.top + 56 }]}>
        <Column gap="lg" style={[styles.column, styles.brand]}>
          <Row>
            <SchoolLogo url={info?.logoUrl} size={52} fallback={<Logo size={52} />} />
            <Column grows>
              <Text variant={info ? 'headline' : 'figure'} color="onBrand">
                {info?.name ?? 'Cognate'}
              </Text>
            </Column>
          </Row>
          <Text color="onBrandSecondary">
            {url && !selectedServer.isFixed ? formatServerAddress(url) : t('tagline')}
          </Text>
        </Column>
        <View style={styles.slant} />
      </BrandGradient>
      <View style={[styles.column, styles.body]}>
        <Card style={styles.card}>
          <Column gap="xxs">
            <Text variant="headline" role="heading">
              {title}
            </Text>
            <Text variant="detail" color="secondaryText">
              {subtitle}
            </Text>
          </Column>
          {isSelected && <OfflineBanner message={t('common:offline.banner')} />}
          <FocusOrder>{children}</FocusOrder>
        </Card>
        <Row gap="xl" justify="center" wraps>
          <LanguageButton />
          {isSelected && <PrivacyPolicyButton />}
          {isSelected && !selectedServer.isFixed && (
            <Button
              variant="text"
              size="small"
              label={t('branding:connect.change')}
              onPress={() => router.push('/connect')}
            />
          )}
        </Row>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
  header: { paddingBottom: 124, overflow: 'hidden' },
  slant: {
    position: 'absolute',
    left: -20,
    right: -20,
    bottom: -40,
    height: 60,
    backgroundColor: colors.page,
    transform: [{ rotate: '-2deg' }],
  },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CARD_WIDTH, paddingHorizontal: spacing.xl },
  brand: { paddingHorizontal: 28 },
  body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xl, marginTop: -68 },
  card: { gap: spacing.lg, padding: 24, boxShadow: shadows.raised },
}));
