import { readFile } from 'node:fs/promises';

import multer from 'multer';
import { describe, expect, it } from 'vitest';

import { startLoopbackSite } from '../../../test/loopback-site';
import { buildSilentRecording, withSampleFile } from '../../../test/sample-files';
import { generateBuiltInCards } from '../../generation/built-in-generator';
import { generateValidCards } from '../../generation/generate-valid-cards';
import { withTemporaryFile } from '../../storage/local-files';
import { composeTranscript } from '../transcript/compose-transcript';
import { createEndpointRecognizer } from './endpoint-recognizer';
import { runProgram } from './programs';
import { sphinxRecognizer } from './sphinx-recognizer';

const SPEECH = "flite=voice=rms:text='the water in the river flows to the sea'";
const LECTURE_SENTENCES = [
  'Demand is the amount of a good that people want to buy at each price',
  'Supply is the amount of a good that companies want to sell at each price',
  'Inflation is a general rise in the level of prices over time',
  'A recession is a period in which the economy produces less than before',
  'Interest is the price that a bank charges for a loan',
  'A monopoly is a market with only one seller',
  'Profit is the money that a company keeps after paying all of its costs',
  'Unemployment is the state of looking for work without finding any',
  'Capital is the equipment that workers use to produce goods',
];
const site = await startLoopbackSite();

/** Encodes the output of an ffmpeg source filter in the format that `fileName` implies. */
function synthesizeAudio(source: string, fileName: string, ...options: string[]): Promise<Buffer> {
  return withTemporaryFile(fileName, async (filePath) => {
    await runProgram('ffmpeg', ['-f', 'lavfi', '-i', source, ...options, filePath]);
    return readFile(filePath);
  });
}

/** Speaks each sentence, followed by half a second of silence. */
function synthesizeLecture(): Promise<Buffer> {
  const sources = LECTURE_SENTENCES.map(
    (text, index) => `flite=voice=rms:text='${text}',apad=pad_dur=0.5[s${index}];`,
  );
  const labels = LECTURE_SENTENCES.map((_, index) => `[s${index}]`);
  return synthesizeAudio(
    `${sources.join('')}${labels.join('')}concat=n=${labels.length}:v=0:a=1`,
    'lecture.aac',
  );
}

function splitRecording(recording: Buffer) {
  return withSampleFile(recording, sphinxRecognizer.splitRecording);
}

function transcribeRecording(recording: Buffer, startSeconds = 0) {
  return withSampleFile(recording, (filePath) =>
    sphinxRecognizer.transcribeRecording(filePath, { startSeconds, endSeconds: startSeconds + 10 }),
  );
}

describe('sphinxRecognizer', () => {
  it.each(['speech.aac', 'speech.m4a', 'speech.webm'])('transcribes %s', async (fileName) => {
    const { cues } = await transcribeRecording(await synthesizeAudio(SPEECH, fileName));

    expect(cues.map((cue) => cue.text).join(' ')).toContain('The water in the river flows');
  });

  it('yields a transcript from which a clear lecture gets its cards', async () => {
    const { cues } = await withSampleFile(await synthesizeLecture(), (filePath) =>
      sphinxRecognizer.transcribeRecording(filePath, { startSeconds: 0, endSeconds: 60 }),
    );

    const cards = await generateValidCards(generateBuiltInCards, {
      kind: 'audio',
      text: composeTranscript(cues).text,
    });

    expect(cards.map((card) => card.concept.toLowerCase())).toContain('inflation');
  });

  it('times a later range from the start of the recording', async () => {
    const recording = await synthesizeAudio(`${SPEECH},adelay=65000`, 'speech.aac');

    const { cues } = await transcribeRecording(recording, 62);

    expect(Math.floor(cues[0]!.startSeconds)).toBe(65);
  });

  it('finds no words in silence', async () => {
    expect((await transcribeRecording(buildSilentRecording(3))).cues).toEqual([]);
  });

  it('splits 150 seconds into three equal ranges', async () => {
    const ranges = await splitRecording(buildSilentRecording(150));

    expect(ranges.map((range) => Math.round(range.endSeconds))).toEqual([50, 100, 150]);
  });

  it('measures an ADTS recording that a killed app cut off in mid-frame', async () => {
    const recording = await synthesizeAudio('sine=duration=20', 'tone.aac');

    const [range] = await splitRecording(recording.subarray(0, recording.length / 2));

    expect(Math.round(range!.endSeconds)).toBe(10);
  });

  it('reports an M4A recording without its index as unreadable', async () => {
    const recording = await synthesizeAudio('sine=duration=20', 'tone.m4a');

    await expect(splitRecording(recording.subarray(0, recording.length / 2))).rejects.toMatchObject(
      {
        code: 'file_unreadable',
      },
    );
  });
});

describe('the endpoint recognizer with ffmpeg', () => {
  it('sends one range as 16 kHz WAV and offsets its times', async () => {
    site.app.post('/audio/transcriptions', multer().single('file'), (request, response) => {
      const segment = { start: 1, end: 2, text: `${request.file?.size} bytes` };
      response.json({ text: segment.text, segments: [segment] });
    });
    const recognizer = createEndpointRecognizer({
      baseUrl: site.origin,
      model: 'small',
      hasFfmpeg: true,
    });

    const { cues } = await withSampleFile(buildSilentRecording(20), (filePath) =>
      recognizer.transcribeRecording(filePath, { startSeconds: 10, endSeconds: 15 }),
    );

    expect(cues).toEqual([{ startSeconds: 11, endSeconds: 12, text: '160044 bytes' }]);
  });
});
