import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { DocumentPage } from '../../extraction/document/types';
import { ExtractionError } from '../../extraction/extraction-error';
import { composeTranscript } from '../../extraction/transcript/compose-transcript';
import type { ExtractedText } from '../../generation/types';
import type { SourceSummary } from '../queries';
import {
  hasEnoughContent,
  MAX_EXTRACTED_TEXT_LENGTH,
  NOT_ENOUGH_CONTENT_MESSAGE,
} from '../source-text';
import { sourceTasks } from '../tables';
import type { TaskOutput } from './types';

export interface ComposedText extends ExtractedText {
  unreadablePageNumbers: number[];
  /** Set when too little text is left to generate from. */
  failure?: ExtractionError;
}

/** Fewer rejected words than this are noise from a picture or a cough. */
const MIN_UNREADABLE_WORD_COUNT = 15;

/** A scanned page of a PDF was read twice, as text layer and as picture; the fuller reading wins. */
function mergePages(outputs: TaskOutput[]): DocumentPage[] {
  const pages = outputs
    .flatMap((output) => output.pages ?? [])
    .toSorted((a, b) => a.pageNumber - b.pageNumber || a.lines.length - b.lines.length);
  return [...new Map(pages.map((page) => [page.pageNumber, page])).values()];
}

function listUnreadablePages(outputs: TaskOutput[]): number[] {
  return outputs
    .filter(({ rejectedWordCount = 0 }) => rejectedWordCount >= MIN_UNREADABLE_WORD_COUNT)
    .flatMap(({ pages = [] }) => pages.filter((page) => page.lines.length === 0))
    .map((page) => page.pageNumber)
    .toSorted((a, b) => a - b);
}

function explainShortText(
  { kind }: SourceSummary,
  text: string,
  outputs: TaskOutput[],
): ExtractionError {
  const rejectedCount = outputs.reduce(
    (total, output) => total + (output.rejectedWordCount ?? 0),
    0,
  );
  const wasRecognized = outputs.some((output) => output.rejectedWordCount !== undefined);
  const isUnreadable = rejectedCount >= MIN_UNREADABLE_WORD_COUNT || (wasRecognized && text === '');
  if (!isUnreadable) return new ExtractionError('not_enough_content', NOT_ENOUGH_CONTENT_MESSAGE);
  return new ExtractionError(
    kind === 'audio' ? 'speech_unclear' : 'text_unreadable',
    `Recognition kept ${text.length} characters and rejected ${rejectedCount} words for low confidence`,
  );
}

/** Joins the outputs of a source's extraction tasks into its text. */
export async function composeText(
  { database, threadPools }: ServerContext,
  source: SourceSummary,
): Promise<ComposedText> {
  const tasks = await database
    .select({ output: sourceTasks.output })
    .from(sourceTasks)
    .where(eq(sourceTasks.sourceId, source.id))
    .orderBy(sourceTasks.position);
  const outputs = tasks.flatMap(({ output }) => output ?? []);

  const content =
    source.kind === 'photo' || source.kind === 'pdf'
      ? await threadPools.documents.runTask('composeDocument', mergePages(outputs))
      : composeTranscript(outputs.flatMap((output) => output.cues ?? []));
  const text = content.text.slice(0, MAX_EXTRACTED_TEXT_LENGTH).replaceAll('\0', ' ');
  return {
    text,
    segments: content.segments,
    unreadablePageNumbers: listUnreadablePages(outputs),
    failure: hasEnoughContent(text) ? undefined : explainShortText(source, text, outputs),
  };
}
