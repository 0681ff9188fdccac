import type { ReactElement } from 'react';
import { useSession } from '@/common/session/useSession';
import { DashboardScreen } from '@/modules/composite/dashboard';
import { PortalHomeScreen } from '@/modules/composite/portal';
import { TeacherHomeScreen } from './TeacherHomeScreen';

export function HomeScreen(): ReactElement {
  switch (useSession().audience) {
    case 'network':
    case 'staff':
      return <DashboardScreen />;

    case 'teacher':
      return <TeacherHomeScreen />;

    case 'portal':
      return <PortalHomeScreen />;
  }
}
