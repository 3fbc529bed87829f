import { MAX_NOTE_LENGTH } from '@riffle/domain';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { composeTranscript } from '../extraction/transcript/compose-transcript';
import type { ExtractedText } from '../generation/types';
import { ApiError } from '../http/api-error';
import {
  getSourceSummary,
  getSourceText,
  lockSource,
  type SourceSummary,
  updateSource,
  type SourceReference,
} from './queries';
import { enforceSourceQuota } from './source-quota';
import {
  hasEnoughContent,
  normalizeText,
  realignSegments,
  requireEnoughContent,
} from './source-text';
import { startExtraction, startGeneration } from './start-source';

export function isRunning({ status }: Pick<SourceSummary, 'status'>): boolean {
  return status !== 'ready' && status !== 'failed';
}

/** Generates from the stored text, or extracts again when there is too little of it. */
async function restartSource(
  context: ServerContext,
  transaction: Transaction,
  source: SourceSummary,
): Promise<void> {
  const { text } = await getSourceText(transaction, source.id);
  if (hasEnoughContent(text)) await startGeneration(context, transaction, source);
  else await startExtraction(context, transaction, source);
}

/** Validates a corrected text or a pasted transcript, and gives it its locators. */
async function prepareCorrection(
  { database, threadPools }: ServerContext,
  sourceId: string,
  correctedText: string,
): Promise<ExtractedText> {
  const { kind } = await getSourceSummary(database, sourceId);
  const text = normalizeText(correctedText);
  if (kind === 'note' && text.length > MAX_NOTE_LENGTH) {
    throw new ApiError('invalid_input', `text: A note has at most ${MAX_NOTE_LENGTH} characters`);
  }
  const isSpeech = kind === 'video' || kind === 'audio';
  const cues = isSpeech ? await threadPools.transcripts.runTask('parsePastedTranscript', text) : [];
  const correction =
    cues.length > 0
      ? composeTranscript(cues)
      : { text, segments: realignSegments(await getSourceText(database, sourceId), text) };
  requireEnoughContent(correction.text);
  return correction;
}

/** Runs a failed source again. Any other source is left alone, so a repeated request is harmless. */
export function retrySource(context: ServerContext, reference: SourceReference): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const source = await lockSource(transaction, reference);
    if (source?.status === 'failed') await restartSource(context, transaction, source);
  });
}

/** Generates again, from `correctedText` if the user corrected the text or pasted a transcript. */
export async function regenerateSource(
  context: ServerContext,
  reference: SourceReference,
  correctedText: string | undefined,
): Promise<void> {
  const correction =
    correctedText === undefined
      ? null
      : await prepareCorrection(context, reference.id, correctedText);
  await context.database.transaction(async (transaction) => {
    const source = await lockSource(transaction, reference);
    if (!source) return;
    if (isRunning(source)) {
      throw new ApiError('source_busy', `Source ${source.id} has status ${source.status}`);
    }
    if (correction) {
      const { text: extractedText, segments } = correction;
      const changes = { extractedText, segments, unreadablePageNumbers: [] };
      await updateSource(transaction, source.id, changes, context.getNow());
      await enforceSourceQuota(transaction, source.ownerId);
    }
    await restartSource(context, transaction, source);
  });
}
