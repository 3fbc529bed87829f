import { notInArray } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { fakeContentProcessor } from '../../dev/fake-content-processor';
import { startLocalIdentityProvider } from '../../dev/local-identity-provider';
import { applyMutation, describeMutation, listMutations } from '../../test/bad-input/mutations';
import { buildRequest, getInputSchema, OPERATIONS } from '../../test/bad-input/operations';
import { defineValidRequests, getPathParameters } from '../../test/bad-input/valid-requests';
import { startLoopbackSite } from '../../test/loopback-site';
import { createPopulatedAccount } from '../../test/populated-account';
import { runAllTasks } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestUser, openTestSocket } from '../../test/test-socket';
import { createSession } from '../auth/sessions';
import { sources } from '../sources/tables';

const claims = { sub: 'sam', email: 'sam@example.com', name: 'Sam' };
const apple = await startLocalIdentityProvider('https://apple.example', claims);
const site = await startLoopbackSite();
const server = await startTestServer({
  environment: { RATE_LIMIT_FACTOR: '1000' },
  adapters: {
    contentProcessor: fakeContentProcessor,
    identityProviders: { apple: apple.provider },
    sendMail: async () => undefined,
  },
});
const account = await createPopulatedAccount(server);
const { user, ids } = account;
const validRequests = await defineValidRequests(server, account, `${site.origin}/video`);

afterAll(() => apple.server.stop());

async function sendRequest({ path, headers, ...request }, sender = user): Promise<number> {
  const response = await fetch(server.url + path, {
    ...request,
    headers: { ...headers, authorization: `Bearer ${sender.token}` },
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return response.status;
}

/** Sends each mutation of a valid request, and describes those that the server fails on. */
async function listFailingMutations(operation, arrangeRequest): Promise<string[]> {
  const failures = [];
  let request = await arrangeRequest();
  for (const mutation of listMutations(getInputSchema(operation), request.input)) {
    const input = applyMutation(request.input, mutation);
    const status = await sendRequest(buildRequest(operation, input), request.sender);
    if (status >= 500) failures.push(describeMutation(request.input, mutation));
    // An accepted request may have used up what was arranged, such as a code or a question.
    if (status < 400) request = await arrangeRequest();
  }
  return failures;
}

const cases = OPERATIONS.flatMap((operation) =>
  [validRequests[operation.operationId] ?? (() => ({}))].flat().map((arrangeFields) => ({
    ...operation,
    operation,
    async arrangeRequest() {
      const { sender, ...fields } = await arrangeFields();
      return { sender, input: { ...getPathParameters(operation, account), ...fields } };
    },
  })),
);

describe('routes', () => {
  // Otherwise the next test that imports a source processes the backlog within its own timeout.
  afterEach(() => runAllTasks(server));

  it.each(cases.filter(({ operationId }) => operationId in validRequests))(
    '$operationId accepts the request that is mutated',
    async ({ operation, arrangeRequest }) => {
      const { input, sender } = await arrangeRequest();

      expect(await sendRequest(buildRequest(operation, input), sender)).toBeLessThan(400);
    },
  );

  it.each(cases.filter(({ parameters, requestBody }) => parameters ?? requestBody))(
    '$operationId does not fail on any bad value',
    async ({ operation, arrangeRequest }) => {
      expect(await listFailingMutations(operation, arrangeRequest)).toEqual([]);
    },
  );

  it('the worker ends every source that was accepted', async () => {
    const { database } = server.context;
    expect(await database.$count(sources, notInArray(sources.status, ['ready', 'failed']))).toBe(0);
  });

  // These run last, because an accepted value can break a later read.
  it.each(cases.filter(({ method }) => method === 'GET'))(
    '$operationId still succeeds afterwards',
    async ({ operation, arrangeRequest }) => {
      const { input } = await arrangeRequest();

      expect(await sendRequest(buildRequest(operation, input))).toBeLessThan(400);
    },
  );
});

describe('bodies', () => {
  const json = 'application/json';
  const multipart = 'multipart/form-data; boundary=b';
  const buildPart = (parameters) => `--b\r\nContent-Disposition: form-data; ${parameters}\r\n\r\nx`;
  const nestedJson = `${'{"id":'.repeat(20_000)}1${'}'.repeat(20_000)}`;

  it.each([
    ['an array', '/decks', { 'content-type': json }, '[]'],
    ['null', '/decks', { 'content-type': json }, 'null'],
    ['deep nesting', '/decks', { 'content-type': json }, nestedJson],
    [
      'deep nesting beside a path id',
      `/groups/${ids.group}/decks`,
      { 'content-type': json },
      nestedJson,
    ],
    ['an unknown charset', '/decks', { 'content-type': `${json}; charset=x` }, '{}'],
    ['invalid gzip', '/decks', { 'content-type': json, 'content-encoding': 'gzip' }, '{}'],
    ['a malformed content type', '/decks', { 'content-type': ';;' }, '{}'],
    ['multipart in place of JSON', '/decks', { 'content-type': multipart }, '--b--'],
    ['JSON in place of multipart', '/media', { 'content-type': json }, '{"file":"x"}'],
    [
      'a truncated part',
      '/media',
      { 'content-type': multipart },
      buildPart('name="file"; filename="a"'),
    ],
    [
      'a part without a name',
      '/media',
      { 'content-type': multipart },
      `${buildPart('name=""')}\r\n--b--`,
    ],
    [
      'a part with a huge index',
      '/media',
      { 'content-type': multipart },
      `${buildPart('name="a[4294967294]"')}\r\n--b--`,
    ],
  ])('refuses %s', async (_description, path, headers, body) => {
    expect(await sendRequest({ path, method: 'POST', headers, body })).toBe(400);
  });
});

describe('socket frames', () => {
  // The mutations run concurrently, and the server limits the socket count of one session.
  async function connectInNewSession() {
    const { database, getNow } = server.context;
    return connectTestUser(server, { token: await createSession(database, user.id, getNow()) });
  }

  it.each([
    [{ type: 'authenticate', token: user.token }, () => openTestSocket(server)],
    [{ type: 'ping', liveSessionId: ids.liveSession }, connectInNewSession],
  ])('$type is answered or refused for any bad value', async (validFrame, openSocket) => {
    const mutations = listMutations({ $ref: '#/components/schemas/ClientFrame' }, validFrame);

    const outcomes = await Promise.all(
      mutations.map(async (mutation) => {
        const testSocket = await openSocket();
        const answerType = validFrame.type === 'ping' ? 'pong' : 'ready';
        const answer = new Promise((resolve) => {
          testSocket.socket.on('message', () => {
            if (testSocket.listFrames(answerType).length > 0) resolve('answered');
          });
        });
        testSocket.sendFrame(applyMutation(validFrame, mutation));
        return Promise.race([answer, testSocket.closeCode]);
      }),
    );

    // The close codes of an oversized frame, an invalid frame and an unknown token.
    expect(['answered', 1009, 4400, 4401]).toEqual(expect.arrayContaining(outcomes));
  });
});
