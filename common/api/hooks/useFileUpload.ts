import { useState } from 'react';
import { useDevice, type PickedFile } from '../../device/deviceAdapters';
import { showErrorToast } from '../../feedback/toastStore';
import { ApiError } from '../ApiError';
import type { ApiOutput, ApiPath } from '../types';
import { MAX_UPLOAD_BYTES, uploadFile, type Upload } from '../uploadFile';
import { useIdempotentMutation } from './useIdempotentMutation';

interface FileUploadOptions<TOutput> {
  /** What `start` lets the user pick. */
  mimeTypes?: string[];
  /** The route's path parameters. */
  path?: Record<string, string>;
  onSuccess?(output: TOutput): void;
}

export interface FileUpload<TOutput = unknown> {
  /** Opens the picker and uploads the chosen file. */
  start(): void;
  /** Uploads a file from another source, such as an `AttachmentSheet`, with the form's other `fields`. */
  sendFile(file: PickedFile, fields?: Record<string, string>): void;
  /** Like `sendFile`, for a form's `onSubmit`, which shows the rejection. */
  submitFile(file: PickedFile, fields: Record<string, string>): Promise<TOutput>;
  /** Clears `error`. */
  reset(): void;
  isPending: boolean;
  fileName: string | undefined;
  /** The fraction sent, from 0 to 1. */
  fraction: number;
  error: Error | null;
}

/** Picks a file and posts it to an upload route. `UploadStatus` shows its progress and failure. */
export function useFileUpload<TPath extends ApiPath<'post'>>(
  route: TPath,
  { mimeTypes = ['*/*'], path, onSuccess }: FileUploadOptions<ApiOutput<'post', TPath>>,
): FileUpload<ApiOutput<'post', TPath>> {
  const { pickFile } = useDevice();
  const [fraction, setFraction] = useState(0);
  const { mutate, mutateAsync, reset, isPending, variables, error } = useIdempotentMutation({
    getSubmissionId: () => JSON.stringify([path]),
    sendInput: async ({ file, fields }: Pick<Upload, 'file' | 'fields'>, idempotencyKey) => {
      if ((file.size ?? 0) > MAX_UPLOAD_BYTES) {
        throw new ApiError('payload_too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
      }
      setFraction(0);
      return uploadFile(route, { file, fields, path, idempotencyKey, onProgress: setFraction });
    },
  });

  const sendFile: FileUpload['sendFile'] = (file, fields) => mutate({ file, fields }, { onSuccess });

  function startUpload(): void {
    pickFile(mimeTypes).then((file) => file && sendFile(file), showErrorToast);
  }

  return {
    start: startUpload,
    sendFile,
    submitFile: (file, fields) => mutateAsync({ file, fields }, { onSuccess }),
    reset,
    isPending,
    fileName: variables?.file.name,
    fraction,
    error,
  };
}
