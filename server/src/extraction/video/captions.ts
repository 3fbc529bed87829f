import { ReadableStream as NodeReadableStream } from 'node:stream/web';

import { DomUtils, parseDocument } from 'htmlparser2';
import { parseTextStream } from 'media-captions';

import type { Cue } from '../types';

const CAPTION_FILE_PATTERN = /^(?:WEBVTT|(?:\d+\s+)?\d+:\d\d:\d\d[,.]\d+ *-->)/;
const CUE_TAG_PATTERN =
  /<\/?(?:(?:[bciu]|ruby|rt)(?:\.[\w.-]+)?|(?:v|lang|font)\b[^<>]{0,200}|\d+:[\d:.]+)>|\{\\an\d\}/gi;
const SOUND_LABEL_PATTERN = /\[[\p{L} ]{4,40}\]|\((?:applause|laugh\w*|music)\)|♪/giu;
const SPEAKER_MARK_PATTERN = /^(?:(?:>>+|-)\s)?(?:[A-Z][A-Z .]{4,30}:\s)?|\s>>(?=\s)/g;
const MAX_TIME_SECONDS = 1_000 * 3_600;

export function isCaptionFile(text: string): boolean {
  return CAPTION_FILE_PATTERN.test(text.trimStart());
}

/** Removes the markup of caption text and decodes its character references. */
export function decodeCueText(text: string): string {
  const escapedText = text.replace(CUE_TAG_PATTERN, '').replaceAll('<', '&lt;');
  return DomUtils.textContent(parseDocument(escapedText));
}

function cleanLine(line: string): string {
  return line
    .replace(SOUND_LABEL_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(SPEAKER_MARK_PATTERN, '');
}

/**
 * Leaves the spoken words of each cue on one line. Automatic captions scroll, so that each cue
 * repeats the last line of the one before; those repeats are dropped.
 */
export function cleanCues(cues: Cue[]): Cue[] {
  let previousLine = '';
  return cues.flatMap((cue) => {
    const lines = cue.text.split('\n').map(cleanLine).filter(Boolean);
    const newLines = lines[0] === previousLine ? lines.slice(1) : lines;
    previousLine = lines.at(-1) ?? previousLine;
    const hasValidTime = cue.startSeconds >= 0 && cue.endSeconds <= MAX_TIME_SECONDS;
    return newLines.length > 0 && hasValidTime ? [{ ...cue, text: newLines.join(' ') }] : [];
  });
}

/** Parses WebVTT or SubRip text. */
export async function parseCaptions(text: string): Promise<Cue[]> {
  const content = text.trimStart();
  const type = content.startsWith('WEBVTT') ? 'vtt' : 'srt';
  // The library takes quadratic time for a run of spaces, and its `parseText` for many lines.
  const lines = content.split(/\r\n?|\n/).map((line) => line.replace(/\s+/g, ' '));
  const stream = NodeReadableStream.from(lines) as ReadableStream<string>;
  const { cues } = await parseTextStream(stream, { type, errors: false });
  return cleanCues(
    cues.map((cue) => ({
      startSeconds: cue.startTime,
      endSeconds: cue.endTime,
      text: decodeCueText(cue.text),
    })),
  );
}
