// JavaScript, because a worker thread loads its file without the TypeScript loader of development and tests.
import { parentPort, workerData } from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';

parentPort?.postMessage(await writeExcelFile(workerData).toBuffer());
