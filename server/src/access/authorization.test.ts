import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json';
import { buildCardContent } from '../../test/factories';
import { createPopulatedAccount } from '../../test/populated-account';
import { SAMPLE_NOTE } from '../../test/sample-files';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ adapters: { logger } });
const { user, stranger, ids } = await createPopulatedAccount(server);

const PUBLIC_OPERATIONS = [
  'getAbout',
  'getHealth',
  'getLinkPage',
  'receiveFormCallback',
  'receiveQueryCallback',
  'requestResetCode',
  'resetPassword',
  'signIn',
  'signInWithProvider',
  'signUp',
  'startAuthorization',
];

/** These act only on the caller's own rows, or list what the caller may see. */
const CALLER_SCOPED_OPERATIONS = [
  'blockUser',
  'changePassword',
  'createRecordingUpload',
  'deleteAccount',
  'exportAccount',
  'getMe',
  'listActiveLiveSessions',
  'listActivities',
  'listBlockedPeople',
  'listConversations',
  'listFriends',
  'listGroups',
  'listOwnDecks',
  'listSuggestions',
  'listWeeklyRanking',
  'previewCardFile',
  'removeAvatar',
  'removeReaction',
  'searchPeople',
  'setHandle',
  'signOut',
  'syncReviews',
  'unblockUser',
  'unfollowUser',
  'unsubscribeFromDeck',
  'updateMe',
  'uploadMedia',
];

/** The resource of `user` that a path parameter names, by the segment before it. */
const IDS_BY_SEGMENT = {
  activities: ids.activity,
  avatars: ids.avatar,
  cards: ids.card,
  conversations: ids.conversation,
  decks: ids.deck,
  groups: ids.group,
  invitations: user.id,
  'live-sessions': ids.liveSession,
  media: ids.media,
  members: user.id,
  people: user.id,
  sources: ids.source,
  uploads: ids.media,
};

/** Valid input for the operations that need more than their path. */
const INPUTS = {
  answerLiveQuestion: { questionIndex: 0, text: 'Nucleolus' },
  attachGroupDeck: { deckId: ids.deck },
  createCard: { ...buildCardContent(), deckId: ids.deck },
  createDeck: { id: ids.deck, title: 'Taken' },
  createGroup: { id: ids.group, name: 'Taken' },
  createLiveSession: { groupId: ids.group, deckId: ids.sharedDeck, cardCount: 1 },
  createReport: { targetKind: 'message', targetId: ids.message, reason: 'spam' },
  createSource: { kind: 'note', text: SAMPLE_NOTE, deckId: ids.deck },
  followUser: { followeeId: user.id },
  importCardFile: {
    id: randomUUID(),
    deck: { deckId: ids.deck },
    file: { text: 'Ion\tcharged atom' },
  },
  inviteToGroup: { handle: stranger.handle },
  listCards: { deckId: ids.deck },
  listFollows: { kind: 'followers' },
  listMessages: { conversationId: ids.conversation },
  listSources: { deckId: ids.deck },
  markConversationRead: { sequence: 1 },
  openDirectConversation: { userId: user.id },
  renameGroup: { name: 'Taken' },
  sendMessage: { id: randomUUID(), conversationId: ids.conversation, kind: 'text', text: 'Hi' },
  setAvatar: { mediaKey: ids.media },
  setCardSuspension: { isSuspended: true },
  updateCard: buildCardContent(),
};

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, security }]) => ({
    method,
    path,
    operationId,
    security,
  })),
);
const privateOperations = operations.filter(
  ({ operationId }) => !PUBLIC_OPERATIONS.includes(operationId),
);
// A new route lands here unless it is listed above, and must then refuse a stranger.
const resourceOperations = privateOperations.filter(
  ({ operationId }) => !CALLER_SCOPED_OPERATIONS.includes(operationId),
);

function sendRequest(api, { method, path, operationId }) {
  const url = path.replace(
    /([\w-]+)\/\{\w+\}/g,
    (_match, segment) => `${segment}/${IDS_BY_SEGMENT[segment] ?? user.id}`,
  );
  const input = INPUTS[operationId] ?? {};
  return ['get', 'head'].includes(method)
    ? api[method](url).query(input)
    : api[method](url).send(input);
}

describe('the routes of openapi.json', () => {
  it('declare no security only if they are meant to be public', () => {
    const unsecuredOperations = operations.filter(({ security }) => !security);

    expect(unsecuredOperations.map(({ operationId }) => operationId).sort()).toEqual(
      PUBLIC_OPERATIONS,
    );
  });

  it.each(privateOperations)('refuse $method $path without a token', async (operation) => {
    const response = await sendRequest(server.api, operation);

    expect(response.status).toBe(401);
  });

  it.each(resourceOperations)("refuse $method $path on another's resource", async (operation) => {
    const response = await sendRequest(stranger.api, operation);

    expect(response.status, response.text).toBe(403);
  });
});

it('logs no token, study text or message while a user uses every feature', () => {
  const log = logLines.join('');

  expect(log).toContain('/sources');
  expect(log).not.toMatch(new RegExp(`${user.token}|tectonic|Nucleolus|See you at noon`, 'i'));
});
