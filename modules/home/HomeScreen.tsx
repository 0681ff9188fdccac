import type { ReactElement } from 'react';
import { useSession } from '@/common/session/useSession';
import { DashboardScreen } from '@/modules/dashboard/screens/DashboardScreen';
import { PortalHomeScreen } from '@/modules/portal/screens/PortalHomeScreen';
import { TeacherHomeScreen } from '@/modules/teacherHome/screens/TeacherHomeScreen';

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
