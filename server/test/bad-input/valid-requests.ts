import { randomBytes, randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';

import { createRandomToken, hashSecret } from '../../src/auth/secrets';
import { passwordResetCodes } from '../../src/auth/tables';
import { buildCardContent, createTestDeck, createTestUser, type TestUser } from '../factories';
import { createTestGroup } from '../group-factories';
import { createLiveGroup, startFirstQuestion } from '../live-factories';
import { authorizeWithProvider, buildAuthorizationQuery, visitProvider } from '../platform-sign-in';
import { ACCOUNT_PASSWORD as password, type PopulatedAccount } from '../populated-account';
import { buildLogBody } from '../review-factories';
import {
  buildBlankImage,
  buildPdf,
  buildSilentRecording,
  drawText,
  SAMPLE_NOTE,
} from '../sample-files';
import { importSource, postSource, uploadFile } from '../source-factories';
import type { TestServer } from '../test-server';
import type { Input, Operation } from './operations';

/** `sender` defaults to the populated account. Path parameters default to its resources. */
type ValidRequest = Input & { sender?: TestUser };
type Arrange = () => ValidRequest | Promise<ValidRequest>;

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const RESET_CODE = '12345678';

export function getPathParameters({ path }: Operation, account: PopulatedAccount): Input {
  const { ids, user, friend } = account;
  const valueBySegment: Input = {
    activities: ids.activity,
    avatars: ids.avatar,
    blocks: friend.id,
    cards: ids.card,
    conversations: ids.conversation,
    decks: ids.sharedDeck,
    follows: friend.id,
    groups: ids.group,
    invitations: friend.id,
    'live-sessions': ids.liveSession,
    media: ids.media,
    members: friend.id,
    people: user.id,
    sources: ids.source,
    uploads: ids.media,
  };
  const matches = [...path.matchAll(/([\w-]+)\/\{(\w+)\}/g)];
  return Object.fromEntries(
    matches.map(([, segment = '', name = '']) => [name, valueBySegment[segment]]),
  );
}

/**
 * Returns, by operation id, the functions that each arrange one request which succeeds. An
 * operation that needs only its path has no entry. `videoUrl` must have a path, because mutations
 * append to it and must not change its host.
 */
export async function defineValidRequests(
  server: TestServer,
  { user, friend, ids }: PopulatedAccount,
  videoUrl: string,
): Promise<Record<string, Arrange | Arrange[]>> {
  const passwordHash = await hashSecret(password);
  const codeHash = await hashSecret(RESET_CODE);
  const pdfKey = await uploadFile(user, await buildPdf([drawText(SAMPLE_NOTE)]));
  const audioKey = await uploadFile(user, buildSilentRecording(1));
  const image = await buildBlankImage();
  const choiceCard = buildCardContent({ type: 'mcq', options: ['A', 'B'], correctIndex: 0 });
  const cardFile = { file: { text: 'Basalt\tIgneous' } };
  const note = { kind: 'note', text: SAMPLE_NOTE, deckTitle: 'Geology' };
  const buildMessage = (): Input => ({ id: randomUUID(), conversationId: ids.conversation });
  const createName = (): string => `user_${randomBytes(5).toString('hex')}`;
  const createPasswordUser = (): Promise<TestUser> => createTestUser(server, { passwordHash });

  async function arrangeCallback(): Promise<Input> {
    const callbackUrl = await visitProvider(server, 'apple', createRandomToken());
    return Object.fromEntries(callbackUrl.searchParams);
  }

  async function arrangeUpload(): Promise<Input> {
    const headers = { ...TUS_HEADERS, 'Upload-Length': '1000' };
    const response = await user.api.post('/media/uploads').set(headers);
    return { ...TUS_HEADERS, mediaKey: response.get('Location')?.split('/').at(-1) };
  }

  return {
    answerLiveQuestion: async () => {
      const { id, host } = await startFirstQuestion(server);
      return { sender: host, id, questionIndex: 0, text: 'Nucleolus' };
    },
    appendToRecordingUpload: async () => ({ ...(await arrangeUpload()), 'Upload-Offset': 0 }),
    attachGroupDeck: async () => {
      const deck = await createTestDeck(server, user, { visibility: 'public' });
      return { deckId: deck.id };
    },
    blockUser: async () => ({ userId: (await createTestUser(server)).id }),
    cancelRecordingUpload: arrangeUpload,
    changePassword: async () => ({
      sender: await createPasswordUser(),
      currentPassword: password,
      newPassword: password,
    }),
    copyDeck: () => ({ copyId: randomUUID() }),
    createCard: () => ({ ...choiceCard, deckId: ids.deck }),
    createDeck: () => ({ title: 'Geology' }),
    createGroup: () => ({ name: 'Geology' }),
    createLiveSession: async () => {
      const { host, group, deck } = await createLiveGroup(server);
      return { sender: host, groupId: group.id, deckId: deck.id, cardCount: 2 };
    },
    createRecordingUpload: async () => ({
      ...TUS_HEADERS,
      sender: await createTestUser(server),
      'Upload-Length': 1_000,
    }),
    createReport: () => ({ targetKind: 'user', targetId: friend.id, reason: 'spam' }),
    createSource: [
      () => note,
      () => ({ kind: 'video', url: videoUrl, deckId: ids.deck }),
      () => ({ kind: 'photo', mediaKeys: [ids.media], deckId: ids.deck }),
      () => ({ kind: 'audio', mediaKeys: [audioKey], deckId: ids.deck }),
      () => {
        const pageRange = { firstPage: 1, lastPage: 1 };
        return { kind: 'pdf', mediaKeys: [pdfKey], pageRange, deckId: ids.deck };
      },
    ],
    deleteAccount: async () => ({ sender: await createPasswordUser(), password }),
    deleteSource: async () => ({ id: (await postSource(user, note)).id }),
    followUser: () => ({ followeeId: friend.id }),
    getLinkPage: () => ({ route: 'people', id: user.id }),
    getRecordingUploadOffset: arrangeUpload,
    importCardFile: () => ({ ...cardFile, id: randomUUID(), deck: { deckTitle: 'Geology' } }),
    inviteToGroup: async () => ({
      id: (await createTestGroup(server, [user])).id,
      handle: friend.handle,
    }),
    listCards: () => ({ deckId: ids.deck }),
    listFollows: () => ({ kind: 'followers' }),
    listMessages: () => ({ conversationId: ids.conversation }),
    markConversationRead: () => ({ sequence: 1 }),
    openDirectConversation: () => ({ userId: friend.id }),
    previewCardFile: [() => cardFile, () => ({ file: { base64: btoa('Basalt\tIgneous') } })],
    receiveFormCallback: arrangeCallback,
    receiveQueryCallback: arrangeCallback,
    regenerateSource: async () => {
      const sender = await createTestUser(server);
      return { sender, id: (await importSource(server, sender, note)).id, text: SAMPLE_NOTE };
    },
    renameGroup: () => ({ name: 'Geology' }),
    requestResetCode: () => ({ email: user.email }),
    resetPassword: async () => {
      const { id: userId, email } = await createPasswordUser();
      const expiresAt = addHours(server.context.getNow(), 1);
      const resetCode = { userId, codeHash, expiresAt };
      await server.context.database.insert(passwordResetCodes).values(resetCode);
      return { email, code: RESET_CODE, password };
    },
    searchPeople: () => ({ query: 'user' }),
    sendMessage: [
      () => ({ ...buildMessage(), kind: 'text', text: 'Hello' }),
      () => ({ ...buildMessage(), kind: 'deckShare', deckId: ids.sharedDeck }),
    ],
    setAvatar: async () => ({ sender: friend, mediaKey: await uploadFile(friend, image) }),
    setCardSuspension: () => ({ isSuspended: true }),
    setHandle: async () => ({ sender: await createTestUser(server), handle: createName() }),
    signIn: () => ({ email: user.email, password }),
    signInWithProvider: () => authorizeWithProvider(server, 'apple'),
    signUp: () => ({ email: `${createName()}@example.com`, password }),
    startAuthorization: () => buildAuthorizationQuery('apple', createRandomToken()),
    syncReviews: () => ({
      logs: [buildLogBody({ cardId: ids.card, at: server.context.getNow().toISOString() })],
    }),
    updateCard: () => ({ ...choiceCard }),
    updateDeck: () => ({ title: 'Geology' }),
    updateMe: () => ({ displayName: 'Maya' }),
  };
}
