import { createGroupConversation } from '../src/chat/conversations';
import { getOnlyRow } from '../src/database/rows';
import { groupMembers, groups } from '../src/groups/tables';
import type { UserRow } from '../src/users/tables';
import type { TestServer } from './test-server';

export interface TestGroup {
  id: string;
  conversationId: string;
}

/** Creates a group of `members`; the first one owns it. */
export async function createTestGroup(
  { context: { database, getNow } }: Pick<TestServer, 'context'>,
  members: [UserRow, ...UserRow[]],
): Promise<TestGroup> {
  const values = { name: 'Bio 101 crew', ownerId: members[0].id };
  const { id } = getOnlyRow(await database.insert(groups).values(values).returning());
  await database
    .insert(groupMembers)
    .values(members.map((member) => ({ groupId: id, userId: member.id, joinedAt: getNow() })));
  return { id, conversationId: await createGroupConversation(database, id) };
}
