import { ScriptedRealtime } from '../scripted-realtime';
import { addAuthRoutes } from './auth';
import { addChatRoutes } from './chat';
import { createFakeServer } from './fake-server';
import { addLiveRoutes } from './live';
import { addGroupRoutes } from './groups';
import { addImportRoutes } from './import';
import { addLibraryRoutes } from './library';
import { addPeopleRoutes } from './people';
import { addSettingsRoutes } from './settings';
import { addStudyRoutes } from './study';

export { FakeApiError } from './fake-server';

export type ApiFake = ReturnType<typeof createApiFake>;

/** An in-memory server that stores and replays. Each area's data is a property of the result. */
export function createApiFake() {
  const server = createFakeServer();
  const auth = addAuthRoutes(server);
  const settings = addSettingsRoutes(server);
  const study = addStudyRoutes(server);
  addLibraryRoutes(server, auth, study);
  const groups = addGroupRoutes(server);
  const chat = addChatRoutes(server, auth);
  const live = addLiveRoutes(server);
  const realtime = new ScriptedRealtime();

  return {
    ...server,
    chat,
    live,
    realtime,
    people: addPeopleRoutes(server),
    import: addImportRoutes(server),
    auth,
    settings,
    study,
    groups,
  };
}
