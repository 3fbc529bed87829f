import type { Logger } from 'pino';

export interface RepeatingTask {
  /** Starts a run now, or as soon as the current run ends. */
  trigger: () => void;
  /** Resolves when the current run has ended. */
  stop: () => Promise<void>;
}

interface RepeatingTaskOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  runTask: () => Promise<void>;
}

/** Calls `runTask` every `intervalMs` and on demand, never concurrently. Failures are logged. */
export function startRepeatingTask(options: RepeatingTaskOptions): RepeatingTask {
  const { name, intervalMs, logger, runTask } = options;
  let currentRun: Promise<void> | undefined;
  let isRunRequested = false;
  let isStopped = false;

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      await runTask().catch((error: unknown) => {
        logger.warn({ err: error, task: name }, 'Task failed');
      });
    }
    currentRun = undefined;
  }

  function triggerRun(): void {
    if (isStopped) return;
    isRunRequested = true;
    currentRun ??= runWhileRequested();
  }

  const timer = setInterval(triggerRun, intervalMs);
  return {
    trigger: triggerRun,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await currentRun;
    },
  };
}
