import type { IncomingMessage } from 'node:http';

import { addDays } from 'date-fns';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { ApiError } from '../http/api-error';
import { disconnectSession } from '../realtime/publish';
import { createRandomToken, hashToken } from './secrets';
import { sessions } from './tables';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 180;

export interface AuthenticatedSession {
  userId: string;
  sessionId: string;
}

const requestTime = sql`${sql.placeholder('now')}::timestamptz`;

/** A session is renewed at most once a day, so that most requests only read it. */
const querySession = defineNamedQuery<
  { tokenHash: string; now: Date },
  { id: string; userId: string; isRenewalDue: boolean }
>(
  'find_session',
  sql`SELECT id, user_id AS "userId",
      expires_at - ${requestTime} <= ${`${SESSION_LIFETIME_DAYS - 1} days`} AS "isRenewalDue"
    FROM ${sessions}
    WHERE token_hash = ${sql.placeholder('tokenHash')} AND expires_at > ${requestTime}`,
);

/** Returns the bearer token of the new session. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = createRandomToken();
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await database.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return token;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  await disconnectSession(database, sessionId);
}

/** Signs `userId` out everywhere, except in `keptSessionId`. */
export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  const deletedSessions = await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isNotKept))
    .returning({ id: sessions.id });
  for (const { id } of deletedSessions) await disconnectSession(database, id);
}

export async function authenticateToken(
  { database, getNow }: ServerContext,
  token: string,
): Promise<AuthenticatedSession> {
  const now = getNow();
  const [session] = await querySession(database, { tokenHash: hashToken(token), now });
  if (!session) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown or expired');
  }

  if (session.isRenewalDue) {
    const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  }
  return { userId: session.userId, sessionId: session.id };
}

export async function authenticateRequest(
  context: ServerContext,
  request: IncomingMessage,
): Promise<AuthenticatedSession> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  return authenticateToken(context, token);
}
