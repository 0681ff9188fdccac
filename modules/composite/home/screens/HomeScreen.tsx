import type { ReactElement } from 'react';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { DashboardScreen, FrontDeskScreen } from '@/modules/composite/dashboard';
import { PortalHomeScreen } from '@/modules/composite/portal';
import { TeacherHomeScreen } from './TeacherHomeScreen';

export function HomeScreen(): ReactElement {
  const { hasPermission } = usePermissions();
  switch (useSession().audience) {
    case 'network':
    case 'staff':
      return hasPermission('dashboard.read') ? <DashboardScreen /> : <FrontDeskScreen />;

    case 'teacher':
      return <TeacherHomeScreen />;

    case 'portal':
      return <PortalHomeScreen />;
  }
}
