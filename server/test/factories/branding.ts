import { PNG } from 'pngjs';
import { readBody } from '../support/testClient.js';
import { uploadTestFile } from './documents.js';

export function createPngFile(width = 8, height = 8) {
  return { name: 'logo.png', content: PNG.sync.write(new PNG({ width, height })) };
}

export function uploadTestLogo(user) {
  return readBody(uploadTestFile(user, '/branding/logo', createPngFile()));
}
