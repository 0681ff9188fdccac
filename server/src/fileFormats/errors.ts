import type { ErrorCode } from '../errors/errorCodes.js';
import { HttpError } from '../errors/httpErrors.js';

/** An uploaded file cannot be used. `code` names the cause. */
export class InvalidFileError extends HttpError {
  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(400, code, message, details);
  }
}
