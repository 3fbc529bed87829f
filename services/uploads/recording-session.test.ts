import { createTestFiles, createTestRecorder, TEST_RECORDING_PATH } from '@/test/capture-services';
import { openTestConnection } from '@/test/sqlite-connection';

import { openLocalDatabase } from '../database/local-database';
import { readPendingImports } from './pending-imports';
import { startRecordingSession } from './recording-session';

const DETAILS = { id: 'import-1', name: 'Lecture', deck: { deckTitle: 'Lecture' } };

async function startSession() {
  const database = await openLocalDatabase(openTestConnection());
  const services = { recorder: createTestRecorder(), files: createTestFiles() };
  return {
    ...services,
    database,
    session: await startRecordingSession(services, database, DETAILS),
  };
}

it('stores the import while it is still recording', async () => {
  const { database } = await startSession();

  expect(await database.read(readPendingImports)).toMatchObject([
    { status: 'recording', files: [{ path: TEST_RECORDING_PATH }] },
  ]);
});

it('leaves no import behind when the recorder cannot start', async () => {
  const database = await openLocalDatabase(openTestConnection());
  const recorder = createTestRecorder();
  const recording = await recorder.prepareRecording();
  jest.spyOn(recorder, 'prepareRecording').mockResolvedValue(recording);
  jest.spyOn(recording, 'record').mockImplementation(() => {
    throw new Error('start failed');
  });

  const start = startRecordingSession({ recorder, files: createTestFiles() }, database, DETAILS);

  await expect(start).rejects.toThrow('start failed');
  expect(await database.read(readPendingImports)).toEqual([]);
});

it('pauses again when the system resumes a paused recording', async () => {
  const { session, recorder } = await startSession();
  session.pause();

  recorder.status.state = 'recording';

  expect(session.pollStatus().state).toBe('paused');
});

it('reports a recording of 120 minutes as stopped', async () => {
  const { session, recorder } = await startSession();

  recorder.status.durationMs = 7_200_000;

  expect(session.pollStatus().state).toBe('stopped');
});

it('deletes the file of a discarded recording', async () => {
  const { session, files } = await startSession();

  await session.discard();

  expect(files.getByteCount(TEST_RECORDING_PATH)).toBe(0);
});
