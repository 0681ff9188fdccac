import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Row } from '@/common/components/layout/Layout';
import { ContractAction } from '@/modules/documents';
import { EnrolButton } from '@/modules/enrolments';
import { IssueMaterialsButton } from '@/modules/inventory';

export function StudentActions({ student }: { student: Schemas['Person'] }): ReactElement {
  return (
    <Row gap="sm" align="stretch" wraps>
      <EnrolButton student={student} />
      <ContractAction student={student} />
      <IssueMaterialsButton student={student} />
    </Row>
  );
}
