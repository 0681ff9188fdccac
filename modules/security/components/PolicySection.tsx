import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useSession } from '@/common/session/useSession';

/** Whether the staff of the unit, or of the network, must use two-factor sign-in. */
export function PolicySection({ hasTwoFactor }: { hasTwoFactor: boolean }): ReactElement {
  const { t } = useTranslation('security');
  const confirm = useConfirm();
  const isNetwork = useSession().audience === 'network';
  const policyQuery = useApiQuery('/settings/two-factor', {});
  const setPolicy = useApiMutation('put', '/settings/two-factor');

  async function changePolicy(isRequired: boolean): Promise<void> {
    const action = isRequired ? 'require' : 'makeOptional';
    const isConfirmed = await confirm({
      title: t(`policy.${action}.title`),
      message: t(`policy.${action}.message`),
      confirmLabel: t(`policy.${action}.confirm`),
    });
    if (isConfirmed) await setPolicy.mutateAsync({ body: { isRequired } }).catch(showErrorToast);
  }

  return (
    <Section title={t(isNetwork ? 'policy.networkTitle' : 'policy.unitTitle')}>
      <QueryView query={policyQuery} skeleton={['card']}>
        {({ isRequired, isInherited, unenrolledStaffCount }) => (
          <Card>
            <Row>
              {isRequired || isInherited ? (
                <Badge label={t(isInherited ? 'policy.inherited' : 'policy.required')} tone="success" />
              ) : (
                <Badge label={t('policy.optional')} />
              )}
            </Row>
            <Text variant="detail">
              {unenrolledStaffCount > 0
                ? t('policy.unenrolled', { count: unenrolledStaffCount })
                : t('policy.allEnrolled')}
            </Text>
            {!isInherited && !hasTwoFactor && (
              <Text variant="secondary" color="secondaryText">
                {t('policy.enableFirst')}
              </Text>
            )}
            {!isInherited && hasTwoFactor && (
              <Button
                label={t(isRequired ? 'policy.makeOptional.action' : 'policy.require.action')}
                variant="tonal"
                isLoading={setPolicy.isPending}
                needsConnection
                onPress={() => changePolicy(!isRequired)}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
