import { renderPdfPage } from '../pdf/render-page';
import { recognizeText } from '../recognition/recognize-text';
import { createTaskHandler } from './task-protocol';

const recognitionTasks = { recognizeText, renderPdfPage };
export type RecognitionTasks = typeof recognitionTasks;

export default createTaskHandler(recognitionTasks);
