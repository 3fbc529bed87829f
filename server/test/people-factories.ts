import { blocks } from '../src/people/tables';
import type { UserRow } from '../src/users/tables';
import { createTestFriendship, createTestUser, type TestUser } from './factories';
import type { TestServer } from './test-server';

export async function createTestFriends(
  server: TestServer,
  friendOverrides: Partial<UserRow> = {},
): Promise<{ viewer: TestUser; friend: TestUser }> {
  const viewer = await createTestUser(server);
  const friend = await createTestUser(server, friendOverrides);
  await createTestFriendship(server, viewer, friend);
  return { viewer, friend };
}

/** Inserts only the block, leaving any follows, to show that each query checks it by itself. */
export async function insertTestBlock(
  { context }: TestServer,
  blocker: UserRow,
  blocked: UserRow,
): Promise<void> {
  await context.database.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id });
}
