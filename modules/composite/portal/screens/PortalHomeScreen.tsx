import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import type { SkeletonBlock } from '@/common/feedback/Skeleton';
import { joinDetails } from '@/common/format/text';
import { useGreeting } from '@/common/hooks/useGreeting';
import { useSession } from '@/common/session/useSession';
import { UnitLogo } from '@/modules/branding';
import { ContractsToAccept } from '@/modules/documents';
import { FamilySeatOffers } from '@/modules/enrolments';
import { InboxButton } from '@/modules/inbox';
import { ChangeNotice, NotificationsButton } from '@/modules/notifications';
import { BalanceCard } from '../components/BalanceCard';
import { HomeSections } from '../components/HomeSections';
import { useChildNames } from '../hooks/useChildNames';
import { usePortalStudent } from '../hooks/usePortalStudent';

const homeSkeleton: SkeletonBlock[] = ['card', 'card', 'twoTiles', 3];

/** Every child at once. The other tabs show one child at a time. */
export function PortalHomeScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { unit } = useSession();
  const openUrl = useOpenUrl();
  const { query: portalQuery } = usePortalStudent();
  const homeQuery = useApiQuery('/portal/home', {});
  const balanceQuery = useApiQuery('/portal/balance', {});
  const schoolPhone = portalQuery.data?.schoolPhone;
  const students = portalQuery.data?.students ?? [];
  const childNames = useChildNames()(students.map(({ id }) => id));
  const hasBalance =
    students.some(({ hasFinanceAccess }) => hasFinanceAccess) || Boolean(balanceQuery.data?.account);
  const balanceCard = hasBalance && (
    <QueryView query={balanceQuery} skeleton={['card']}>
      {(balance) => <BalanceCard balance={balance} hasSeveralStudents={students.length > 1} />}
    </QueryView>
  );

  return (
    <ScrollScreen
      logo={<UnitLogo />}
      isReadOnlyOffline={Boolean(balanceQuery.data?.balancesDue.length)}
      title={useGreeting()}
      subtitle={joinDetails(students.length === 1 && childNames, unit.name)}
      actions={
        <>
          <InboxButton />
          <NotificationsButton />
        </>
      }
    >
      <QueryView query={portalQuery} skeleton={homeSkeleton}>
        {() =>
          students.length === 0 ? (
            <EmptyState icon="people" title={t('noStudents.title')} message={t('noStudents.message')} />
          ) : (
            <>
              {homeQuery.data?.changes.map((change) => (
                <ChangeNotice key={change.id} notification={change} />
              ))}
              <ContractsToAccept />
              <FamilySeatOffers />
              <QueryView query={homeQuery} skeleton={homeSkeleton}>
                {(home) => <HomeSections home={home} students={students} balanceCard={balanceCard} />}
              </QueryView>
            </>
          )
        }
      </QueryView>
      {schoolPhone ? (
        <Button
          variant="text"
          icon="logo-whatsapp"
          label={t('messageSchool')}
          onPress={() => openUrl(createWhatsAppUrl(schoolPhone))}
        />
      ) : null}
    </ScrollScreen>
  );
}
