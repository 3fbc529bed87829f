import { readFile } from 'node:fs/promises';

import multer from 'multer';
import { describe, expect, it } from 'vitest';

import { startLoopbackSite } from '../../../test/loopback-site';
import { buildSilentRecording, withSampleFile } from '../../../test/sample-files';
import { withTemporaryFile } from '../../storage/local-files';
import { createEndpointRecognizer } from './endpoint-recognizer';
import { runProgram } from './programs';
import { sphinxRecognizer } from './sphinx-recognizer';

const SPEECH = "flite=voice=rms:text='the water in the river flows to the sea'";
const site = await startLoopbackSite();

/** Encodes the output of an ffmpeg source filter in the format that `fileName` implies. */
function synthesizeAudio(source: string, fileName: string, ...options: string[]): Promise<Buffer> {
  return withTemporaryFile(fileName, async (filePath) => {
    await runProgram('ffmpeg', ['-f', 'lavfi', '-i', source, ...options, filePath]);
    return readFile(filePath);
  });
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

    expect(cues.map((cue) => cue.text).join(' ')).toContain('the water in the river flows');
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
