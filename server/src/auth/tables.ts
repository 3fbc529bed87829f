import { SIGN_IN_PROVIDERS, type SignInProvider } from '@riffle/domain';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { users } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** At most one code a user: a new one replaces the previous one. */
export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createTimestampColumn().notNull(),
});

/** A provider's account that signs in as `userId`. */
export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only for a provider that expects its revocation when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] })],
);

/** A platform sign-in between the redirect to the provider and its callback. */
export const authorizationRequests = pgTable('authorization_requests', {
  stateHash: text().primaryKey(),
  provider: text({ enum: SIGN_IN_PROVIDERS }).notNull(),
  nonce: text().notNull(),
  callbackUrl: text().notNull(),
  appRedirectUri: text().notNull(),
  appState: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export interface VerifiedIdentity {
  provider: SignInProvider;
  issuer: string;
  subject: string;
  email: string;
  displayName: string;
  refreshToken?: string;
}

/** A verified platform sign-in, until the app redeems its code. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  codeChallenge: text().notNull(),
  identity: jsonb().$type<VerifiedIdentity>().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
