import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { InvalidFileError } from './errors.js';
import { getBinaryType } from './fileTypes.js';

const MAX_MEGAPIXELS = 26;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');
const SIZE_LIMIT_MESSAGE = /maxResolutionInMP|maxMemoryUsageInMB/;

/** pngjs has no size limit of its own, so the header is checked first. */
export function decodePng(content: Buffer, maxResolutionInMP: number): PNG {
  const pixelCount = content.readUInt32BE(PNG_WIDTH_OFFSET) * content.readUInt32BE(PNG_HEIGHT_OFFSET);
  if (pixelCount > maxResolutionInMP * 1e6) {
    throw new RangeError(`pixelCount ${pixelCount} exceeds maxResolutionInMP ${maxResolutionInMP}`);
  }
  // Some phones append metadata after the IEND chunk, which pngjs would refuse.
  const endIndex = content.indexOf(PNG_END_CHUNK);
  if (endIndex < 0) throw new RangeError('content has no IEND chunk');
  return PNG.sync.read(content.subarray(0, endIndex + PNG_END_CHUNK.length));
}

/** Decodes the whole JPEG or PNG, as a truncated file has a valid header. Call it in a subprocess. */
export function assertReadableImage(content: Buffer): void {
  try {
    if (getBinaryType(content) === 'png') decodePng(content, MAX_MEGAPIXELS);
    else jpeg.decode(content, { maxResolutionInMP: MAX_MEGAPIXELS, formatAsRGBA: false });
  } catch (error) {
    throw SIZE_LIMIT_MESSAGE.test(String(error))
      ? new InvalidFileError('file_too_complex', `image exceeds ${MAX_MEGAPIXELS} megapixels`)
      : new InvalidFileError('file_damaged', 'file is a damaged JPEG or PNG');
  }
}
