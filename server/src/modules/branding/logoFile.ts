import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { InvalidFileError } from '../../fileFormats/errors.js';
import { contentTypes, getBinaryType } from '../../fileFormats/fileTypes.js';
import { decodePng } from '../../fileFormats/images.js';
import type { StoredFile } from '../files/index.js';

// The logo is embedded in every PDF.
const MAX_LOGO_BYTES = 1024 * 1024;
const MAX_LOGO_MEGAPIXELS = 4;

function readPng(content: Buffer): StoredFile {
  const image = decodePng(content, MAX_LOGO_MEGAPIXELS);
  return { name: 'logo.png', contentType: contentTypes.png, content: PNG.sync.write(image) };
}

function readJpeg(content: Buffer): StoredFile {
  jpeg.decode(content, { maxResolutionInMP: MAX_LOGO_MEGAPIXELS });
  return { name: 'logo.jpg', contentType: contentTypes.jpg, content };
}

/** Decodes the whole image, because a damaged one would fail every PDF of the unit. */
export function readLogoFile(content: Buffer): StoredFile {
  try {
    if (content.length > MAX_LOGO_BYTES) throw new RangeError(`file has ${content.length} bytes`);
    return getBinaryType(content) === 'png' ? readPng(content) : readJpeg(content);
  } catch {
    const limits = `${MAX_LOGO_BYTES} bytes and ${MAX_LOGO_MEGAPIXELS} megapixels`;
    throw new InvalidFileError('logo_unsupported', `file must be a valid PNG or JPEG of at most ${limits}`);
  }
}
