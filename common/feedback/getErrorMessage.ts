import { t } from 'i18next';
import { ApiError } from '../api/ApiError';
import { translateMessage } from '../format/translateMessage';

/** What happened and what to do, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const fallback = t('errors:internal_error');
  return error instanceof ApiError
    ? translateMessage(`errors:${error.code}`, error.details, fallback)
    : fallback;
}

/** Translates the reason of a field error, from the app's validation or from the server's. */
export function getFieldErrorMessage(reason: string): string {
  return translateMessage(`errors:fields.${reason}`, {}, t('errors:fields.invalid'));
}
