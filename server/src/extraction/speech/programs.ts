import { execFile } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { setPriority } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const TIMEOUT_MS = 240_000;
const MAX_OUTPUT_BYTES = 8 * 1024 * 1024;
const BACKGROUND_PRIORITY = 10;

export function isProgramInstalled(program: string): boolean {
  return (process.env.PATH ?? '').split(path.delimiter).some((directory) => {
    try {
      accessSync(path.join(directory, program), constants.X_OK);
      return true;
    } catch {
      return false;
    }
  });
}

/** Runs a program without a shell, at a low CPU priority, and returns its standard output. */
export async function runProgram(program: string, programArguments: string[]): Promise<string> {
  const options = { timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
  const result = promisify(execFile)(program, programArguments, options);
  result.child.once('spawn', () => {
    try {
      if (result.child.pid) setPriority(result.child.pid, BACKGROUND_PRIORITY);
    } catch {
      // The program has ended already, or this process has a lower priority still.
    }
  });
  return (await result).stdout;
}
