import { useRef, useState } from 'react';
import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';

const personCandidateSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['student', 'teacher', 'guardian']),
    fullName: z.string(),
    docId: z.string().nullable(),
    birthDate: z.string().nullable(),
    phone: z.string().nullable(),
    archivedAt: z.string().nullable(),
  })
  .transform(({ fullName, ...person }) => ({ ...person, name: fullName }));

const leadCandidateSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    stage: z.custom<Schemas['LeadStage']>(),
  })
  .transform((lead) => ({ ...lead, kind: 'lead' as const }));

const candidatesSchema = z.array(z.union([personCandidateSchema, leadCandidateSchema]));
export type Candidate = z.infer<typeof candidatesSchema>[number];

interface Submission {
  createRecord(allowDuplicate: boolean): Promise<unknown>;
  selectExisting(candidate: Candidate): unknown;
}

export interface DuplicateCheck {
  /** The likely matches, while the user has not decided. */
  candidates: Candidate[] | null;
  /** Call it from the form's `onSubmit`. It applies the last decision once. */
  submitRecord(submission: Submission): Promise<void>;
  /** Closes the sheet. Without `decision`, the user returns to the form. */
  closeSheet(decision?: Candidate | 'create'): void;
}

/** The state of a form whose record may already exist. Render a `DuplicateSheet` inside the form. */
export function useDuplicateCheck(): DuplicateCheck {
  const [candidates, setCandidates] = useState<Candidate[] | null>(null);
  const pendingDecision = useRef<Candidate | 'create'>(undefined);

  async function submitRecord({ createRecord, selectExisting }: Submission): Promise<void> {
    const decision = pendingDecision.current;
    pendingDecision.current = undefined;
    try {
      if (typeof decision === 'object') await selectExisting(decision);
      else await createRecord(decision === 'create');
    } catch (error) {
      if (hasErrorCode(error, 'possible_duplicate'))
        setCandidates(candidatesSchema.parse(error.details.candidates));
      throw error;
    }
  }

  function closeSheet(decision?: Candidate | 'create'): void {
    pendingDecision.current = decision;
    setCandidates(null);
  }

  return { candidates, submitRecord, closeSheet };
}
