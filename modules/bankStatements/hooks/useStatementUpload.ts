import { router } from 'expo-router';
import { useFileUpload, type FileUpload } from '@/common/api/hooks/useFileUpload';

/** Picks a statement file, uploads it and opens the statement with `navigationMethod`. */
export function useStatementUpload(navigationMethod: 'push' | 'replace'): FileUpload {
  return useFileUpload('/bank-statements', {
    // Neither iOS nor Android has a type for OFX, so a narrower filter would hide those files.
    mimeTypes: ['*/*'],
    onSuccess: ({ id }) => router[navigationMethod](`/bank-statements/${id}`),
  });
}
