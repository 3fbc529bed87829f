import { ExtractionError, type FailureCode } from '../extraction-error';

export type TaskTable = Record<string, (input: never) => unknown>;

export interface TaskRequest {
  name: string;
  input: unknown;
}

/** An error loses its class and `code` between threads, so a known failure travels as a value. */
export type TaskResponse =
  { result: unknown } | { failure: { code: FailureCode; message: string } };

/** Returns the function that a worker thread's module exports for the pool to call. */
export function createTaskHandler(
  tasks: TaskTable,
): (request: TaskRequest) => Promise<TaskResponse> {
  return async ({ name, input }) => {
    try {
      return { result: await tasks[name]?.(input as never) };
    } catch (error) {
      if (!(error instanceof ExtractionError)) throw error;
      return { failure: { code: error.code, message: error.message } };
    }
  };
}
