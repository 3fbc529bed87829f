import { LIVE_QUESTION_SECONDS } from '@riffle/domain';
import { subSeconds } from 'date-fns';
import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { startRepeatingTask } from '../repeating-task';
import { announceAnswers } from './announce-answers';
import { forEachLockedSession } from './locking';
import {
  deleteUnsharedSessions,
  removeAbsentParticipants,
  saveHeartbeats,
  type Heartbeat,
} from './presence';
import { liveSessions } from './tables';
import { revealQuestion } from './transitions';

const REVEAL_INTERVAL_MS = 200;
const ANSWER_INTERVAL_MS = 250;
const PRESENCE_INTERVAL_MS = 2_000;
/** After a restart, apps need up to 30 s of backoff before their heartbeats arrive again. */
const STARTUP_GRACE_MS = 40_000;

interface LiveTimers {
  reportPresence: (liveSessionId: string, userId: string) => void;
  stop: () => Promise<void>;
}

function buildOverdueCondition(now: Date): SQL | undefined {
  return and(
    eq(liveSessions.state, 'question'),
    lte(liveSessions.questionStartedAt, subSeconds(now, LIVE_QUESTION_SECONDS)),
  );
}

/** Every instance polls the stored deadlines, so no session depends on one process. */
export function startLiveTimers({ database, logger, getNow }: ServerContext): LiveTimers {
  const startTime = performance.now();
  let heartbeats: Heartbeat[] = [];

  const revealTask = startRepeatingTask({
    name: 'reveal-live-questions',
    intervalMs: REVEAL_INTERVAL_MS,
    logger,
    runTask: () => forEachLockedSession(database, buildOverdueCondition(getNow()), revealQuestion),
  });

  const answerTask = startRepeatingTask({
    name: 'announce-live-answers',
    intervalMs: ANSWER_INTERVAL_MS,
    logger,
    runTask: () => announceAnswers(database),
  });

  const presenceTask = startRepeatingTask({
    name: 'track-live-presence',
    intervalMs: PRESENCE_INTERVAL_MS,
    logger,
    async runTask() {
      const receivedHeartbeats = heartbeats;
      heartbeats = [];
      await saveHeartbeats(database, receivedHeartbeats, getNow());
      await deleteUnsharedSessions(database);
      if (performance.now() - startTime > STARTUP_GRACE_MS) {
        await removeAbsentParticipants(database, getNow());
      }
    },
  });

  return {
    reportPresence: (liveSessionId, userId) => heartbeats.push({ liveSessionId, userId }),
    async stop() {
      await Promise.all([revealTask.stop(), answerTask.stop(), presenceTask.stop()]);
    },
  };
}
