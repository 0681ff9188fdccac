import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';

export type PortalStudent = Schemas['Portal']['students'][number];

interface PortalStudentState {
  query: UseQueryResult<Schemas['Portal']>;
  /** The signed-in student, or the child that a guardian has selected. */
  student: PortalStudent | undefined;
  selectStudent(studentId: string): void;
}

const useSelectionStore = create<{ studentId?: string }>(() => ({}));

export function selectPortalStudent(studentId: string): void {
  useSelectionStore.setState({ studentId });
}

export function usePortalStudent(): PortalStudentState {
  const query = useApiQuery('/portal', {});
  const selectedId = useSelectionStore((selection) => selection.studentId);
  const students = query.data?.students ?? [];
  return {
    query,
    student: students.find(({ id }) => id === selectedId) ?? students[0],
    selectStudent: selectPortalStudent,
  };
}
