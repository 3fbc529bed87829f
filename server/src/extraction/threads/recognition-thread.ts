import { recognizeText } from '../recognition/recognize-text';
import { createTaskHandler } from './task-protocol';

const recognitionTasks = { recognizeText };
export type RecognitionTasks = typeof recognitionTasks;

export default createTaskHandler(recognitionTasks);
