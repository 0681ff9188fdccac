import type { ReactElement } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { Notice } from '../components/content/Notice';
import { getErrorMessage } from './getErrorMessage';

/** Why the last submission failed, for the space above its button. A changed amount is only a warning. */
export function SubmitErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  const message = getErrorMessage(error);
  return <Notice tone={hasErrorCode(error, 'amount_changed') ? 'warning' : 'error'} message={message} />;
}
