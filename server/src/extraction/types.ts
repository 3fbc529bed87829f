import type { GenerateCards } from '../generation/types';
import type { PageLine } from './document/types';

/** One-based and inclusive. */
export interface PageRange {
  firstPage: number;
  lastPage: number;
}

export interface PdfChapter extends PageRange {
  title: string;
}

export interface PdfSummary {
  pageCount: number;
  /** Empty when the PDF is not worth splitting. */
  chapters: PdfChapter[];
}

export interface RecognizedPage {
  lines: PageLine[];
  /** Words that were seen but left out of `lines` for their low confidence. */
  rejectedWordCount: number;
}

export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

/** A caption cue or a spoken utterance. */
export interface Cue extends TimeRange {
  text: string;
}

export interface VideoTranscript {
  title: string | null;
  cues: Cue[];
}

export interface RecognizedSpeech {
  cues: Cue[];
  /** Words that were heard but left out of `cues` for their low confidence. */
  rejectedWordCount: number;
}

export interface SpeechRecognizer {
  /** Returns consecutive ranges that cover the recording, each short enough for one job. */
  splitRecording(filePath: string): Promise<TimeRange[]>;
  /** Cue times are relative to the start of the file. */
  transcribeRecording(filePath: string, range: TimeRange): Promise<RecognizedSpeech>;
}

/**
 * Text recognition, transcripts and card generation. Methods reject with an `ExtractionError`
 * when they know the cause of a failure.
 */
export interface ContentProcessor extends SpeechRecognizer {
  recognizeText(image: Uint8Array): Promise<RecognizedPage>;
  fetchTranscript(videoUrl: string): Promise<VideoTranscript>;
  generateCards: GenerateCards;
}
