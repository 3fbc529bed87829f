import { formatCardFile } from '../../card-files/export-format';
import { readCardFile, type CardFile } from '../../card-files/read-card-file';
import type { CardFileInput } from '../../card-files/schemas';
import { ApiError, type ErrorBody } from '../../http/api-error';
import { createTaskHandler } from './task-protocol';

/** An `ApiError` loses its class between threads, so it travels as a value. */
function tryReadCardFile(input: CardFileInput): { file: CardFile } | { refusal: ErrorBody } {
  try {
    return { file: readCardFile(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

const cardFileTasks = { tryReadCardFile, formatCardFile };
export type CardFileTasks = typeof cardFileTasks;

export default createTaskHandler(cardFileTasks);
