import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { invalidateAllQueries } from './queryClient';
import { requestApi } from './requestApi';
import type { ApiInput, ApiOutput, ApiPath, Method } from './types';

/**
 * Writes through a route, then refreshes the cached data. The same input sent again before it has
 * succeeded, as a retry or a double tap, reuses its idempotency key.
 */
export function useApiMutation<TMethod extends Method, TPath extends ApiPath<TMethod>>(
  method: TMethod,
  path: TPath,
  options: UseMutationOptions<ApiOutput<TMethod, TPath>, Error, ApiInput<TMethod, TPath>> & {
    timeoutMs?: number;
  } = {},
): UseMutationResult<ApiOutput<TMethod, TPath>, Error, ApiInput<TMethod, TPath>> {
  const pendingSubmission = useRef<{ inputJson: string; idempotencyKey: string }>(null);

  return useMutation({
    ...options,
    mutationFn: async (input) => {
      const inputJson = JSON.stringify(input);
      if (pendingSubmission.current?.inputJson !== inputJson) {
        pendingSubmission.current = { inputJson, idempotencyKey: randomUUID() };
      }
      const { idempotencyKey } = pendingSubmission.current;
      const output = await requestApi(method, path, input, { idempotencyKey, timeoutMs: options.timeoutMs });
      pendingSubmission.current = null;
      invalidateAllQueries();
      return output;
    },
  });
}
