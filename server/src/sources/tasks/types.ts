import type { DocumentPage } from '../../extraction/document/types';
import type { Cue, TimeRange } from '../../extraction/types';

/** One short, repeatable step in the processing of a source. */
export type TaskInput =
  | { step: 'readPdf'; mediaKey: string }
  | { step: 'recognizePage'; mediaKey: string; pageNumber: number }
  | { step: 'fetchVideo'; url: string }
  | { step: 'splitRecording' }
  | { step: 'transcribeRange'; mediaKey: string; range: TimeRange; offsetSeconds: number }
  | { step: 'composeText' }
  | { step: 'generateCards' };

export type TaskStep = TaskInput['step'];
export type ExtractionInput = Exclude<TaskInput, { step: 'composeText' | 'generateCards' }>;

/** The part of a source's content that one extraction task produced. */
export interface TaskOutput {
  pages?: DocumentPage[];
  cues?: Cue[];
  rejectedWordCount?: number;
}
