import { composeDocument } from '../document/compose-document';
import { inspectPdf } from '../pdf/inspect-pdf';
import { readPdf } from '../pdf/read-pdf';
import { verifyImage } from '../recognition/page-image';
import { createTaskHandler } from './task-protocol';

const documentTasks = { composeDocument, inspectPdf, readPdf, verifyImage };
export type DocumentTasks = typeof documentTasks;

export default createTaskHandler(documentTasks);
