import type { SourceStatus } from '@riffle/domain';

export function isSourceRunning({ status }: { status: SourceStatus }): boolean {
  return status !== 'ready' && status !== 'failed';
}
