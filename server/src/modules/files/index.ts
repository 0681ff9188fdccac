export { assertImageNotDamaged, readAttachment, type Attachment } from './attachments.js';
export { openFile, type FileStream } from './fileStream.js';
export { getFile, type StoredFile } from './queries.js';
export { deleteFiles, storeFile, storeFiles } from './service.js';
