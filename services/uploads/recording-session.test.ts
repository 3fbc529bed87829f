import { createTestFiles, createTestRecorder, TEST_RECORDING_PATH } from '@/test/capture-services';
import { openTestConnection } from '@/test/sqlite-connection';

import { openLocalDatabase } from '../database/local-database';
import { readPendingImports } from './pending-imports';
import { startRecordingSession } from './recording-session';

async function startSession() {
  const database = await openLocalDatabase(openTestConnection());
  const services = { recorder: createTestRecorder(), files: createTestFiles() };
  const details = { id: 'import-1', name: 'Lecture', deck: { deckTitle: 'Lecture' } };
  return {
    ...services,
    database,
    session: await startRecordingSession(services, database, details),
  };
}

it('stores the import while it is still recording', async () => {
  const { database } = await startSession();

  expect(await database.read(readPendingImports)).toMatchObject([
    { status: 'recording', files: [{ path: TEST_RECORDING_PATH }] },
  ]);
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
