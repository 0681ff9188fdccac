import type { ReactElement } from 'react';
import { useSession } from '@/common/session/useSession';
import { DashboardScreen } from '@/modules/dashboard/screens/DashboardScreen';
import { PeopleScreen } from '@/modules/people/screens/PeopleScreen';

export function HomeScreen(): ReactElement {
  switch (useSession().audience) {
    case 'network':
    case 'staff':
      return <DashboardScreen />;

    case 'teacher':
      return <PeopleScreen />;

    case 'portal':
      return <PeopleScreen />;
  }
}
