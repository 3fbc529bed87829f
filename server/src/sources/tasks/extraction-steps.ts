import { MAX_RECORDING_SECONDS } from '@riffle/domain';

import type { ServerContext } from '../../context';
import { withLocalCopy } from '../../storage/local-files';
import type { SourceSummary } from '../queries';
import { MAX_SOURCE_NAME_LENGTH } from '../schemas';
import { normalizeText } from '../source-text';
import type { SourceProgress } from '../tables';
import type { ExtractionInput, TaskOutput } from './types';

export interface ExtractionResult {
  output: TaskOutput;
  nextInputs?: ExtractionInput[];
  /** Replaces the source's progress, where this task measured the whole of the work. */
  progress?: SourceProgress;
  /** Pages or seconds that this task adds to the source's progress. */
  completedCount?: number;
  name?: string;
}

type InputOf<Step> = Extract<ExtractionInput, { step: Step }>;

async function readPdf(
  { storage, threadPools }: ServerContext,
  { id, pageRange }: SourceSummary,
  { mediaKey }: InputOf<'readPdf'>,
): Promise<ExtractionResult> {
  if (!pageRange) throw new Error(`PDF source ${id} has no pageRange`);
  const { pages, scannedPageNumbers } = await withLocalCopy(storage, mediaKey, (filePath) =>
    threadPools.documents.runTask('readPdf', { filePath, pageRange }),
  );
  return {
    output: { pages },
    nextInputs: scannedPageNumbers.map((pageNumber) => {
      return { step: 'recognizePage', mediaKey, pageNumber };
    }),
    completedCount: pages.length - scannedPageNumbers.length,
  };
}

async function recognizePage(
  { storage, threadPools, contentProcessor }: ServerContext,
  source: SourceSummary,
  { mediaKey, pageNumber }: InputOf<'recognizePage'>,
): Promise<ExtractionResult> {
  const image =
    source.kind === 'pdf'
      ? await withLocalCopy(storage, mediaKey, (filePath) =>
          threadPools.recognition.runTask('renderPdfPage', { filePath, pageNumber }),
        )
      : await storage.getBytes(mediaKey);
  const { lines, rejectedWordCount } = await contentProcessor.recognizeText(image);
  return {
    output: { pages: [{ pageNumber, isSlide: false, lines }], rejectedWordCount },
    completedCount: 1,
  };
}

async function fetchVideo(
  { contentProcessor }: ServerContext,
  { url }: InputOf<'fetchVideo'>,
): Promise<ExtractionResult> {
  const { title, cues } = await contentProcessor.fetchTranscript(url);
  const total = Math.round(cues.at(-1)?.endSeconds ?? 0);
  return {
    output: { cues },
    progress: { unit: 'seconds', completed: total, total },
    name: normalizeText(title ?? '')
      .replace(/\s+/g, ' ')
      .slice(0, MAX_SOURCE_NAME_LENGTH),
  };
}

/** A locked phone cannot always stop its recorder on time, so audio past the limit is ignored. */
async function splitRecording(
  { storage, contentProcessor }: ServerContext,
  source: SourceSummary,
): Promise<ExtractionResult> {
  const nextInputs: ExtractionInput[] = [];
  let offsetSeconds = 0;
  for (const mediaKey of source.mediaKeys) {
    const ranges = await withLocalCopy(storage, mediaKey, (filePath) =>
      contentProcessor.splitRecording(filePath),
    );
    const remainingSeconds = MAX_RECORDING_SECONDS - offsetSeconds;
    for (const { startSeconds, endSeconds } of ranges) {
      if (startSeconds >= remainingSeconds) break;
      const range = { startSeconds, endSeconds: Math.min(endSeconds, remainingSeconds) };
      nextInputs.push({ step: 'transcribeRange', mediaKey, range, offsetSeconds });
    }
    offsetSeconds += ranges.at(-1)?.endSeconds ?? 0;
  }
  const total = Math.round(Math.min(offsetSeconds, MAX_RECORDING_SECONDS));
  const progress = total > 0 ? ({ unit: 'seconds', completed: 0, total } as const) : undefined;
  return { output: {}, nextInputs, progress };
}

async function transcribeRange(
  { storage, contentProcessor }: ServerContext,
  { mediaKey, range, offsetSeconds }: InputOf<'transcribeRange'>,
): Promise<ExtractionResult> {
  const speech = await withLocalCopy(storage, mediaKey, (filePath) =>
    contentProcessor.transcribeRecording(filePath, range),
  );
  const cues = speech.cues
    .map(({ text, startSeconds, endSeconds }) => ({
      text,
      startSeconds: offsetSeconds + startSeconds,
      endSeconds: offsetSeconds + endSeconds,
    }))
    .filter((cue) => cue.startSeconds < MAX_RECORDING_SECONDS);
  return {
    output: { cues, rejectedWordCount: speech.rejectedWordCount },
    completedCount:
      Math.round(offsetSeconds + range.endSeconds) - Math.round(offsetSeconds + range.startSeconds),
  };
}

/** Does the work of one extraction task. It writes nothing, so it can be repeated. */
export function runExtractionStep(
  context: ServerContext,
  source: SourceSummary,
  input: ExtractionInput,
): Promise<ExtractionResult> {
  switch (input.step) {
    case 'readPdf':
      return readPdf(context, source, input);
    case 'recognizePage':
      return recognizePage(context, source, input);
    case 'fetchVideo':
      return fetchVideo(context, input);
    case 'splitRecording':
      return splitRecording(context, source);
    case 'transcribeRange':
      return transcribeRange(context, input);
  }
}
