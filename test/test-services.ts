import type { SqliteConnection } from '@/services/database/sqlite-connection';
import { deviceClock } from '@/services/device/clock';
import type { Services } from '@/services/services';

import type { ApiFake } from './api-fake';
import {
  createTestFiles,
  createTestPickers,
  createTestRecorder,
  testImages,
} from './capture-services';
import { createFakeNotifications } from './fake-notifications';
import { createMemorySocketOpener } from './memory-socket';
import { openTestConnection } from './sqlite-connection';

/** A closed database keeps its content until it is deleted, as a file would. */
function createMemorySqlite(): Services['sqlite'] {
  const connections = new Map<string, SqliteConnection>();

  return {
    async open(fileName) {
      const connection = connections.get(fileName) ?? openTestConnection();
      connections.set(fileName, connection);
      return { ...connection, closeAsync: async () => undefined };
    },
    async delete(fileName) {
      await connections.get(fileName)?.closeAsync();
      connections.delete(fileName);
    },
  };
}

function createMemoryTokenStorage(): Services['tokenStorage'] {
  let storedToken: string | null = null;

  return {
    read: async () => storedToken,
    async write(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}

function createMemoryClipboard(): Services['clipboard'] {
  let storedText = '';

  return {
    getText: async () => storedText,
    setText(text) {
      storedText = text;
    },
  };
}

export function createTestServices(fake: ApiFake): Services {
  return {
    apiUrl: 'http://api.test',
    authBrowser: { redirectUri: 'riffle://oauth', open: async () => null },
    clipboard: createMemoryClipboard(),
    // Jest's fake timers drive both `Date` and `performance`.
    clock: deviceClock,
    connectivity: fake.connectivity,
    fetch: fake.fetch,
    files: createTestFiles(),
    hasNativeAnimationDriver: true,
    images: testImages,
    notifications: createFakeNotifications(),
    screenReader: { subscribe: () => () => undefined },
    shareSheet: { shareText: jest.fn(async () => undefined) },
    pickers: createTestPickers(),
    recorder: createTestRecorder(),
    openSocket: createMemorySocketOpener(fake.realtime),
    sqlite: createMemorySqlite(),
    systemSettings: { open: jest.fn(async () => undefined) },
    tokenStorage: createMemoryTokenStorage(),
  };
}
