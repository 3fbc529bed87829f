import { hash } from '@node-rs/argon2';
import { subDays } from 'date-fns';
import { inArray } from 'drizzle-orm';
import { pino } from 'pino';

import { listActivities } from '../../src/activities/list-activities';
import { addReaction } from '../../src/activities/reactions';
import { connectDatabase, type Transaction } from '../../src/database/client';
import { followUser } from '../../src/people/follow';
import { users } from '../../src/users/tables';
import {
  aiko,
  DEMO_PASSWORD,
  demoAccounts,
  demoFriendships,
  demoOneWayFollows,
  getDemoEmail,
  getDemoTimezone,
  HISTORY_DAY_COUNT,
  jonas,
  maya,
  tomas,
} from './accounts';
import { createGroupsAndChats } from './create-groups';
import { getOriginalDeckId, replayHistory } from './replay-history';

async function createAccounts(transaction: Transaction, now: Date): Promise<void> {
  const passwordHash = await hash(DEMO_PASSWORD);
  await transaction.insert(users).values(
    demoAccounts.map((account) => ({
      id: account.id,
      handle: account.handle,
      displayName: account.displayName,
      progressVisibility: account.progressVisibility,
      email: getDemoEmail(account),
      timezone: getDemoTimezone(account),
      passwordHash,
      createdAt: subDays(now, HISTORY_DAY_COUNT),
    })),
  );
}

async function createFollows(transaction: Transaction, now: Date): Promise<void> {
  for (const { pair, daysAgo } of demoFriendships) {
    const [{ id: firstId }, { id: secondId }] = pair;
    const at = subDays(now, daysAgo);
    await followUser(transaction, { followerId: firstId, followeeId: secondId }, at);
    await followUser(transaction, { followerId: secondId, followeeId: firstId }, at);
  }
  for (const { follower, followee } of demoOneWayFollows) {
    await followUser(transaction, { followerId: follower.id, followeeId: followee.id }, now);
  }
}

/** Each account reacts to the latest activity of the listed friends. */
async function createReactions(transaction: Transaction, now: Date): Promise<void> {
  const reactionPlans = [
    { reactor: maya, owners: [jonas] },
    { reactor: jonas, owners: [maya, aiko] },
    { reactor: aiko, owners: [maya, jonas] },
    { reactor: tomas, owners: [jonas] },
  ];
  for (const { reactor, owners } of reactionPlans) {
    const { activities } = await listActivities(transaction, reactor.id, { scope: 'all' });
    for (const owner of owners) {
      const activity = activities.find(({ person }) => person.id === owner.id);
      if (activity) await addReaction(transaction, reactor.id, activity.id, now);
    }
  }
}

async function insertDemoData(transaction: Transaction, now: Date): Promise<void> {
  const accountIds = demoAccounts.map((account) => account.id);
  if ((await transaction.$count(users, inArray(users.id, accountIds))) > 0) return;

  await createAccounts(transaction, now);
  await createFollows(transaction, now);
  const originalDecks = await replayHistory(transaction, now);
  await createGroupsAndChats({
    transaction,
    now,
    getDeckId: (deck) => getOriginalDeckId(originalDecks, deck),
  });
  await createReactions(transaction, now);
}

/** Loads the demo accounts with a history that ends at `now`, unless any of them exists. */
export async function loadDemoData(databaseUrl: string, now: Date): Promise<void> {
  const database = connectDatabase(databaseUrl, pino());
  try {
    await database.transaction((transaction) => insertDemoData(transaction, now));
  } finally {
    await database.$client.end();
  }
}

export function describeDemoLogins(): string {
  const emails = demoAccounts.map(getDemoEmail).join(', ');
  return `Test logins (password ${DEMO_PASSWORD}): ${emails}`;
}
