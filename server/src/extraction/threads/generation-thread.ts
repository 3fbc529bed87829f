import { generateBuiltInCards } from '../../generation/built-in-generator';
import { createTaskHandler } from './task-protocol';

const generationTasks = { generateBuiltInCards };
export type GenerationTasks = typeof generationTasks;

export default createTaskHandler(generationTasks);
