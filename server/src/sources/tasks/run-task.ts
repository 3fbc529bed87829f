import { and, eq, ne } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/client';
import { ExtractionError } from '../../extraction/extraction-error';
import { recordSourceReady } from '../../reviews/rewards';
import { deleteTasks, failSource, type SourceSummary, updateSource } from '../queries';
import { saveGeneratedCards } from '../save-cards';
import { startGeneration } from '../start-source';
import { sourceTasks } from '../tables';
import { replaceProvisionalDeckTitle } from '../video-deck-title';
import { composeText } from './compose-text';
import { runExtractionStep } from './extraction-steps';
import { generateLocatedCards } from './generate-cards';
import { addTasks } from './scheduling';
import type { ExtractionInput, TaskInput } from './types';

/** Writes a task's result. It receives the source as it is once locked. */
export type SaveResult = (transaction: Transaction, source: SourceSummary) => Promise<void>;

async function runExtraction(
  context: ServerContext,
  source: SourceSummary,
  taskId: string,
  input: ExtractionInput,
): Promise<SaveResult> {
  const result = await runExtractionStep(context, source, input);
  return async (transaction, { id, name, progress }) => {
    const now = context.getNow();
    const completed = (progress?.completed ?? 0) + (result.completedCount ?? 0);
    const changes = {
      name: name || (result.name ?? ''),
      progress: result.progress ?? (progress && { ...progress, completed }),
    };
    await updateSource(transaction, id, changes, now);
    if (result.name) await replaceProvisionalDeckTitle(transaction, source, result.name, now);
    await transaction
      .update(sourceTasks)
      .set({ status: 'done', output: result.output })
      .where(eq(sourceTasks.id, taskId));
    await addTasks(transaction, source, result.nextInputs ?? []);

    const isUnfinished = and(eq(sourceTasks.sourceId, id), ne(sourceTasks.status, 'done'));
    if ((await transaction.$count(sourceTasks, isUnfinished)) === 0) {
      await addTasks(transaction, source, [{ step: 'composeText' }]);
    }
  };
}

async function runComposition(context: ServerContext, source: SourceSummary): Promise<SaveResult> {
  const { text, failure, ...details } = await composeText(context, source);
  return async (transaction) => {
    const now = context.getNow();
    await updateSource(transaction, source.id, { ...details, extractedText: text }, now);
    if (failure) await failSource(transaction, source.id, failure, now);
    else await startGeneration(context, transaction, source);
  };
}

async function runGeneration(context: ServerContext, source: SourceSummary): Promise<SaveResult> {
  const cards = await generateLocatedCards(context, source);
  return async (transaction, { id, deckId, ownerId, awardedXp }) => {
    const now = context.getNow();
    await saveGeneratedCards(transaction, source, cards, now);
    await deleteTasks(transaction, id);
    await updateSource(transaction, id, { status: 'ready' }, now);
    const xp = await recordSourceReady(transaction, { id: deckId, ownerId }, now);
    await updateSource(transaction, id, { awardedXp: awardedXp + xp }, now);
  };
}

export function reportFailure(context: ServerContext, failure: ExtractionError): SaveResult {
  return (transaction, source) => failSource(transaction, source.id, failure, context.getNow());
}

/** Does a task's slow work outside any transaction, and returns the function that saves it. */
export async function runTask(
  context: ServerContext,
  source: SourceSummary,
  { id, input }: { id: string; input: TaskInput },
): Promise<SaveResult> {
  try {
    if (input.step === 'composeText') return await runComposition(context, source);
    if (input.step === 'generateCards') return await runGeneration(context, source);
    return await runExtraction(context, source, id, input);
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    context.logger.info({ sourceId: source.id, step: input.step, err: error }, 'Source failed');
    return reportFailure(context, error);
  }
}
