import type { ErrorCode } from '../../http/errorCodes.js';
import { HttpError } from '../../http/errors.js';

/** An uploaded file cannot be used. `code` names the cause. */
export class InvalidFileError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(400, code, message, details);
  }
}
