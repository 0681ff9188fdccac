import type { ReactElement } from 'react';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { QueryView } from '@/common/feedback/QueryView';
import { OfficeHomeFrame } from '../components/OfficeHomeFrame';
import { OfficeWork } from '../components/OfficeWork';
import { TodaysLessons } from '../components/TodaysLessons';

/** Home for office staff who may not read the dashboard. */
export function FrontDeskScreen(): ReactElement {
  const query = useApiQuery('/dashboard/front-desk', {});
  return (
    <OfficeHomeFrame>
      <QueryView query={query} skeleton={[3, 2, 3]}>
        {(frontDesk) => (
          <>
            <TodaysLessons lessons={frontDesk.lessons} />
            <OfficeWork work={frontDesk} showsAtRisk />
          </>
        )}
      </QueryView>
    </OfficeHomeFrame>
  );
}
