import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback/useConfirm';
import { ApiError, hasErrorCode, isOutcomeUnknown } from '../ApiError';
import { invalidateAllQueries } from '../queryClient';

const RETRY_DELAY_MS = 500;

interface Write<TInput, TOutput> {
  /** Inputs with the same id are attempts at one submission, until one of them succeeds. */
  getSubmissionId(input: TInput): string;
  /** When true, a different input with the same id ends the earlier submission and starts its own. */
  replacesEarlierInput?: boolean;
  sendInput(input: TInput, idempotencyKey: string): Promise<TOutput>;
  /** Brings the record that `saved` created up to date with `input`. Without it, the user is asked. */
  applyEdit?(saved: SavedAttempt<TInput, TOutput>, input: TInput): Promise<TOutput>;
}

export interface SavedAttempt<TInput, TOutput> {
  input: TInput;
  output: TOutput;
}

interface Submission<TInput> {
  idempotencyKey: string;
  firstInput: TInput;
  /** The attempts that the server may have committed. They share the key, so it committed at most one. */
  unconfirmedInputs: Set<TInput>;
}

/**
 * A mutation that takes effect once, however many responses are lost. A request without a response is
 * repeated once, which returns the stored response if it had committed. A second loss throws `unconfirmed`.
 */
export function useIdempotentMutation<TInput, TOutput>(
  { getSubmissionId, replacesEarlierInput, sendInput, applyEdit }: Write<TInput, TOutput>,
  options: UseMutationOptions<TOutput, Error, TInput> = {},
): UseMutationResult<TOutput, Error, TInput> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [submissionById] = useState(() => new Map<string, Submission<TInput>>());

  function startSubmission(input: TInput): Submission<TInput> {
    const submission = {
      idempotencyKey: randomUUID(),
      firstInput: input,
      unconfirmedInputs: new Set<TInput>(),
    };
    submissionById.set(getSubmissionId(input), submission);
    return submission;
  }

  function getSubmission(input: TInput): Submission<TInput> {
    const submission = submissionById.get(getSubmissionId(input));
    const isReplaced =
      replacesEarlierInput && JSON.stringify(submission?.firstInput) !== JSON.stringify(input);
    return submission && !isReplaced ? submission : startSubmission(input);
  }

  /** The key is already used, so these repeats change nothing. Only the committed one gets a response. */
  async function findSavedAttempt({
    idempotencyKey,
    unconfirmedInputs,
  }: Submission<TInput>): Promise<SavedAttempt<TInput, TOutput> | undefined> {
    for (const input of unconfirmedInputs) {
      try {
        return { input, output: await sendInput(input, idempotencyKey) };
      } catch (error) {
        if (!hasErrorCode(error, 'idempotency_key_reused') && !hasErrorCode(error, 'invalid_input'))
          throw error;
      }
    }
    return undefined;
  }

  async function resolveKeyConflict(submission: Submission<TInput>, input: TInput): Promise<TOutput> {
    const saved = await findSavedAttempt(submission);
    // A concurrent submission used the key, and its caller has the response.
    if (!saved) return sendAttempt(startSubmission(input), input);
    if (applyEdit) return applyEdit(saved, input);
    const shouldSaveBoth = await confirm({
      title: t('alreadySaved.title'),
      message: t('alreadySaved.message'),
      confirmLabel: t('alreadySaved.confirm'),
      cancelLabel: t('alreadySaved.cancel'),
    });
    return shouldSaveBoth ? sendAttempt(startSubmission(input), input) : saved.output;
  }

  async function sendAttempt(submission: Submission<TInput>, input: TInput): Promise<TOutput> {
    try {
      return await sendInput(input, submission.idempotencyKey);
    } catch (error) {
      if (hasErrorCode(error, 'idempotency_key_reused')) return resolveKeyConflict(submission, input);
      if (isOutcomeUnknown(error)) submission.unconfirmedInputs.add(input);
      throw error;
    }
  }

  async function submitInput(input: TInput): Promise<TOutput> {
    try {
      const output = await sendAttempt(getSubmission(input), input);
      submissionById.delete(getSubmissionId(input));
      invalidateAllQueries();
      return output;
    } catch (error) {
      if (isOutcomeUnknown(error) || hasErrorCode(error, 'amount_changed')) invalidateAllQueries();
      const isResponseLost = hasErrorCode(error, 'network') || hasErrorCode(error, 'timeout');
      throw isResponseLost ? new ApiError('unconfirmed', error.message) : error;
    }
  }

  return useMutation({
    ...options,
    mutationFn: submitInput,
    retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'unconfirmed'),
    retryDelay: RETRY_DELAY_MS,
  });
}
