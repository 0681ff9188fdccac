import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { useConfirmDiscard } from '@/common/forms/useDiscardGuard';
import { scoreTextSchema } from '../validation/assessmentForm';

/** What the user entered for one student and the server does not have yet. */
export interface ScoreEdit {
  text: string;
  isExempt?: boolean;
}

type ScoreEdits = Record<string, ScoreEdit>;

export interface ScoreEntry {
  editByStudentId: ScoreEdits;
  isSaving: boolean;
  saveError: Error | null;
  editScore(studentId: string, edit: ScoreEdit): void;
  /** Sends every valid edit. Resolves to whether no edit remains. */
  saveScores(): Promise<boolean>;
}

/** Holds typed scores until they are saved. Leaving the screen saves them, and asks only if that fails. */
export function useScoreEntry(assessmentId: string): ScoreEntry {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const path = { id: assessmentId };
  // The scope runs saves one at a time, so that the last typed score is the last to arrive.
  const saveGrades = useApiMutation('put', '/assessments/{id}/grades', { scope: path });
  const [editByStudentId, setEditByStudentId] = useState<ScoreEdits>({});
  // A save reads the edits before the next render, and again after its response.
  const latestEdits = useRef(editByStudentId);

  function setEdits(edits: ScoreEdits): void {
    latestEdits.current = edits;
    setEditByStudentId(edits);
  }

  async function saveScores(): Promise<boolean> {
    const sentEdits = latestEdits.current;
    const grades = Object.entries(sentEdits).flatMap(([studentId, { text, isExempt }]) => {
      const result = scoreTextSchema.safeParse(text);
      return result.success ? { studentId, score: result.data, isExempt } : [];
    });
    const sheet =
      grades.length > 0 && (await saveGrades.mutateAsync({ path, body: { grades } }).catch(() => null));
    if (sheet) {
      queryClient.setQueryData(createQueryOptions('/assessments/{id}/grades', { path }).queryKey, sheet);
      const savedEdits = grades.map(({ studentId }) => sentEdits[studentId]);
      setEdits(
        Object.fromEntries(
          Object.entries(latestEdits.current).filter(([, edit]) => !savedEdits.includes(edit)),
        ),
      );
    }
    return Object.keys(latestEdits.current).length === 0;
  }

  // The system can end an app in the background, and the focused field gets no blur event before that.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void saveScores();
    });
    return () => subscription.remove();
  });

  const hasEdits = Object.keys(editByStudentId).length > 0;
  usePreventRemove(hasEdits, async ({ data }) => {
    if ((await saveScores()) || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    editByStudentId,
    isSaving: saveGrades.isPending,
    saveError: hasEdits ? saveGrades.error : null,
    editScore: (studentId, edit) => setEdits({ ...latestEdits.current, [studentId]: edit }),
    saveScores,
  };
}
