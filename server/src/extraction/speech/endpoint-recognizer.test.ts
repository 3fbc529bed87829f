import multer from 'multer';
import { beforeEach, describe, expect, it } from 'vitest';

import { startLoopbackSite } from '../../../test/loopback-site';
import { buildSilentRecording, withSampleFile } from '../../../test/sample-files';
import { createEndpointRecognizer } from './endpoint-recognizer';

const site = await startLoopbackSite();
const recognizer = createEndpointRecognizer({
  baseUrl: `${site.origin}/v1`,
  model: 'small',
  hasFfmpeg: false,
});
let reply: { status: number; body: object };
let receivedForm: object;

site.app.post('/v1/audio/transcriptions', multer().single('file'), (request, response) => {
  receivedForm = {
    ...request.body,
    fileName: request.file?.originalname,
    byteCount: request.file?.size,
  };
  response.status(reply.status).json(reply.body);
});

beforeEach(() => {
  reply = { status: 200, body: { text: 'Ice melts.' } };
});

function transcribeSample() {
  return withSampleFile(buildSilentRecording(1), (filePath) =>
    recognizer.transcribeRecording(filePath, { startSeconds: 0, endSeconds: 0 }),
  );
}

describe('createEndpointRecognizer', () => {
  it('sends the file with the model and asks for segments', async () => {
    await transcribeSample();

    expect(receivedForm).toEqual({
      model: 'small',
      response_format: 'verbose_json',
      timestamp_granularities: ['segment'],
      fileName: 'recording.wav',
      byteCount: 8_044,
    });
  });

  it('keeps confident segments and counts the words of the others', async () => {
    reply.body = {
      text: 'Ice melts. Eyes belts.',
      segments: [
        { start: 1, end: 2, text: ' Ice melts.', avg_logprob: -0.2 },
        { start: 2, end: 3, text: ' Eyes belts.', avg_logprob: -1.4 },
      ],
    };

    expect(await transcribeSample()).toEqual({
      cues: [{ startSeconds: 1, endSeconds: 2, text: 'Ice melts.' }],
      rejectedWordCount: 2,
    });
  });

  it('accepts a response without segments', async () => {
    expect((await transcribeSample()).cues).toMatchObject([{ text: 'Ice melts.' }]);
  });

  it.each([
    [404, 'transcription_unavailable'],
    [415, 'file_unreadable'],
  ])('reports status %i as %s', async (status, code) => {
    reply = { status, body: {} };

    await expect(transcribeSample()).rejects.toMatchObject({ code });
  });
});
