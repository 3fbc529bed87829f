import { createHash, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { addDays, differenceInDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/client';
import { definePreparedStatement } from '../database/prepared';
import { ApiError } from '../http/api-error';
import { sessions } from './tables';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 180;

export interface AuthenticatedSession {
  userId: string;
  sessionId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

const getSessionStatement = definePreparedStatement((database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** Returns the bearer token of the new session. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await database.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return token;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function authenticateToken(
  { database, getNow }: ServerContext,
  token: string,
): Promise<AuthenticatedSession> {
  const now = getNow();
  const [session] = await getSessionStatement(database).execute({ tokenHash: hashToken(token) });
  if (!session || session.expiresAt <= now) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown or expired');
  }

  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  if (differenceInDays(expiresAt, session.expiresAt) >= 1) {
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
