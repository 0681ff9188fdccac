import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { AssessmentForm } from '../components/AssessmentForm';
import type { AssessmentInput } from '../validation/assessmentForm';

export function NewAssessmentScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const createAssessment = useApiMutation('post', '/classes/{id}/assessments');

  async function saveAssessment(body: AssessmentInput): Promise<void> {
    const { id } = await createAssessment.mutateAsync({ path: { id: classId }, body });
    router.replace(`/assessments/${id}`);
  }

  return <AssessmentForm onSubmit={saveAssessment} />;
}
