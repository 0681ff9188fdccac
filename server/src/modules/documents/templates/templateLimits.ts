import { InvalidFileError } from '../../../fileFormats/errors.js';

/** The depth at which browsers stop nesting elements. Parsing time grows with the square of the depth. */
export const MAX_ELEMENT_DEPTH = 512;
export const MAX_SECTION_DEPTH = 10;
const MAX_OUTPUT_LENGTH = 3_000_000;

export function createComplexityError(message: string): InvalidFileError {
  return new InvalidFileError('template_too_complex', message);
}

/** Bounds the characters that a rendering writes. A repeated section or tag multiplies a template's size. */
export class OutputCounter {
  private outputLength = 0;

  addLength(length: number): void {
    this.outputLength += length;
    this.assertWithinLimit();
  }

  assertWithinLimit(): void {
    if (this.outputLength > MAX_OUTPUT_LENGTH) {
      throw createComplexityError(`the filled template exceeds ${MAX_OUTPUT_LENGTH} characters`);
    }
  }
}
