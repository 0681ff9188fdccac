import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { getSession } from '../../session/sessionStore';
import { editCreatedRecord, updatePathByCreatePath } from '../editCreatedRecord';
import { requestApi } from '../requestApi';
import type { RequestInput } from '../transport';
import type { ApiInput, ApiOutput, ApiPath, Method } from '../types';
import { useIdempotentMutation } from './useIdempotentMutation';

/** Writes through a route at most once per submission, then refreshes the cached data. */
export function useApiMutation<TMethod extends Method, TPath extends ApiPath<TMethod>>(
  method: TMethod,
  path: TPath,
  options: UseMutationOptions<ApiOutput<TMethod, TPath>, Error, ApiInput<TMethod, TPath>> & {
    timeoutMs?: number;
  } = {},
): UseMutationResult<ApiOutput<TMethod, TPath>, Error, ApiInput<TMethod, TPath>> {
  const updatePath = updatePathByCreatePath[path];
  // A repeat after a switch must still act as the membership that submitted.
  const userId = getSession()?.user.id;
  return useIdempotentMutation<ApiInput<TMethod, TPath>, ApiOutput<TMethod, TPath>>(
    {
      getSubmissionId: (input) => JSON.stringify([(input as RequestInput).path]),
      // An edited POST would add a second record. With other methods, the later body replaces the earlier.
      replacesEarlierInput: method !== 'post',
      sendInput: (input, idempotencyKey) =>
        requestApi(method, path, input, { idempotencyKey, userId, timeoutMs: options.timeoutMs }),
      applyEdit: updatePath && ((saved, input) => editCreatedRecord(updatePath, saved, input)),
    },
    options,
  );
}
