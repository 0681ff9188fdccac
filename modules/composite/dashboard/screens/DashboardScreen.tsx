import type { ReactElement } from 'react';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { QueryView } from '@/common/feedback/QueryView';
import { FirstSteps } from '../components/FirstSteps';
import { Indicators } from '../components/Indicators';
import { OfficeHomeFrame } from '../components/OfficeHomeFrame';
import { OfficeWork } from '../components/OfficeWork';

export function DashboardScreen(): ReactElement {
  const query = useApiQuery('/dashboard', {});
  return (
    <OfficeHomeFrame>
      <QueryView query={query} skeleton={['card', 'tiles', 2, 3]}>
        {(dashboard) => (
          <>
            {dashboard.firstSteps ? (
              <FirstSteps progress={dashboard.firstSteps} units={dashboard.units} />
            ) : (
              <Indicators dashboard={dashboard} />
            )}
            <OfficeWork work={dashboard} showsAtRisk={!dashboard.firstSteps} />
          </>
        )}
      </QueryView>
    </OfficeHomeFrame>
  );
}
