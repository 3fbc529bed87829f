import type { SourceKind } from '@riffle/domain';
import { format } from 'date-fns/format';

import { i18n } from '@/i18n';
import { formatByteCount } from '@/lib/format-media';
import type { Schemas } from '@/services/api/types';

type Source = Schemas['Source'];
export type SourceProgress = NonNullable<Source['progress']>;

function convertToMinutes(seconds: number): number {
  return Math.ceil(seconds / 60);
}

export function getSourceName({ name, kind }: Pick<Source, 'name' | 'kind'>): string {
  return name || i18n.t(`import.kinds.${kind}.name`);
}

/** A default such as "Photos, 10 Jan" for material that has no name of its own. */
export function createDatedName(kind: SourceKind | 'cards', now: Date): string {
  return i18n.t('import.datedName', {
    name: i18n.t(`import.kinds.${kind}.name`),
    date: format(now, 'd MMM'),
  });
}

export function describeProgress({ unit, completed, total }: SourceProgress): string {
  const formatAmount = { bytes: formatByteCount, pages: String, seconds: convertToMinutes }[unit];
  return i18n.t(`import.job.progress.${unit}`, {
    completed: formatAmount(completed),
    total: formatAmount(total),
  });
}

function describeLength({ unit, total }: SourceProgress): string {
  if (unit === 'bytes') return formatByteCount(total);
  return unit === 'pages'
    ? i18n.t('import.pageCount', { count: total })
    : i18n.t('import.minuteCount', { count: convertToMinutes(total) });
}

export function describeFailure({ kind, failureCode }: Source): { title: string; message: string } {
  // A recording usually yields too few cards because of recognition errors, not its content.
  const key =
    kind === 'audio' && failureCode === 'generation_failed'
      ? 'import.failures.recording_generation_failed'
      : (`import.failures.${failureCode ?? 'processing_failed'}` as const);
  return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`) };
}

/** One line, such as "38 cards, 24 pages" or "Writing questions…". */
export function describeSourceStatus(source: Source): string {
  const { status, cardCount, progress } = source;
  if (status === 'failed') return describeFailure(source).title;
  if (status !== 'ready') return i18n.t(`import.job.running.${status}`);
  const cards = i18n.t('common.cardCount', { count: cardCount });
  return progress ? `${cards}, ${describeLength(progress)}` : cards;
}
