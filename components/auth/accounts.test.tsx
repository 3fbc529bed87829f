import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { openLocalDatabase } from '@/services/database/local-database';
import { recordReview } from '@/services/database/reviews';
import { addPendingImport } from '@/services/uploads/pending-imports';
import { createApiFake, FakeApiError } from '@/test/api-fake';
import { buildCurrentUser } from '@/test/api-fake/auth';
import { createTestFiles } from '@/test/capture-services';
import { buildReviewLog, buildSyncedCard, buildSyncedDeck } from '@/test/local-data';
import { advanceTime, renderApp } from '@/test/render-app';
import { openTestConnection } from '@/test/sqlite-connection';
import { pressButton, pressRadio, typeInto } from '@/test/user-actions';

const DATABASE_FILE_NAME = `riffle-${buildCurrentUser().id}.db`;

async function submitSignIn(email = 'maya@example.com') {
  await typeInto('E-mail', email);
  await typeInto('Password', 'correct horse');
  await pressButton('Sign in');
}

async function submitSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Forgot password?');
}

function createFakeWithDeck() {
  const fake = createApiFake();
  fake.study.decks.push(buildSyncedDeck({ ownerId: fake.auth.user.id, title: 'Genetics' }));
  fake.study.cards.push(buildSyncedCard());
  return fake;
}

async function openDatabase({ services }) {
  return openLocalDatabase(await services.sqlite.open(DATABASE_FILE_NAME));
}

/** Opens Settings offline, with one review that has not been uploaded. */
async function renderWithUnsentReview() {
  const app = await renderApp({ fake: createFakeWithDeck(), initialUrl: '/settings' });
  await screen.findByText(/^Synced/);
  await screen.unmountAsync();
  app.fake.setOnline(false);
  const log = buildReviewLog({ cardId: app.fake.study.cards[0].id, at: Date.now() - 60_000 });
  await recordReview(await openDatabase(app), log);
  await app.restart('/settings');
  return app;
}

/** A browser that returns `query` and the request's own state to the app. */
function createAuthBrowser(query) {
  const open = async (url) =>
    `riffle://oauth?${new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...query })}`;
  return { redirectUri: 'riffle://oauth', open };
}

function renderWithGoogle(query) {
  const fake = createApiFake();
  fake.auth.about.signInProviders = ['google'];
  return renderApp({
    fake,
    isSignedIn: false,
    services: { authBrowser: createAuthBrowser(query) },
  });
}

describe('signing in', () => {
  it('opens the feed', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  it('names an invalid address without asking the server', async () => {
    const { fake } = await renderApp({ isSignedIn: false });

    await submitSignIn('maya@');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(fake.listBodies('/auth/login')).toEqual([]);
  });

  it('says that the password is wrong on 401', async () => {
    const { fake } = await renderApp({ isSignedIn: false });
    fake.fail('post', '/auth/login', new FakeApiError(401, 'invalid_credentials'));

    await submitSignIn();

    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  });

  it('opens the link that led to it', async () => {
    await renderApp({ isSignedIn: false, initialUrl: '/settings/blocked' });

    await submitSignIn();

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  it('follows resetting the password with a mailed code', async () => {
    const { fake } = await renderApp({ isSignedIn: false });
    await typeInto('E-mail', 'Maya@Example.com ');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await typeInto('Code', '12345678');
    await typeInto('New password', 'correct horse');

    await pressButton('Set password and sign in');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    expect(fake.listBodies('/auth/reset-password')).toEqual([
      { email: 'maya@example.com', code: '12345678', password: 'correct horse' },
    ]);
  });
});

describe('platform sign-in', () => {
  it('offers only the configured providers', async () => {
    await renderWithGoogle({});

    expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
    expect(screen.queryByText('Sign in with Apple')).toBeNull();
  });

  it('exchanges the code and its verifier for a session', async () => {
    const { fake } = await renderWithGoogle({ code: 'app-code' });

    await pressButton('Sign in with Google');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    expect(fake.listBodies('/auth/oauth')).toEqual([
      { code: 'app-code', codeVerifier: expect.stringMatching(/^\w{128}$/) },
    ]);
  });

  it('refuses a redirect with another state', async () => {
    await renderWithGoogle({ code: 'app-code', state: 'other' });

    await pressButton('Sign in with Google');

    expect(await screen.findByText("That sign-in didn't go through. Try again.")).toBeOnTheScreen();
  });

  it('shows no error when the user declines', async () => {
    await renderWithGoogle({ error: 'access_denied' });

    await pressButton('Sign in with Google');

    await advanceTime(1_000);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a new account', () => {
  async function createAccount() {
    const app = await renderApp({ isSignedIn: false, initialUrl: '/create-account' });
    await typeInto('E-mail', 'ann@example.com');
    await typeInto('Password', 'correct horse');
    await pressButton('Create account');
    await screen.findByText('Pick your handle');
    return app;
  }

  it('is told when its handle is taken', async () => {
    const { fake } = await createAccount();
    fake.fail('post', '/handle', new FakeApiError(409, 'handle_taken'));
    await typeInto('Handle', 'ann');

    await pressButton('Continue');

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  });

  it('is asked for its handle again after a restart', async () => {
    const app = await createAccount();

    await app.restart();

    expect(await screen.findByText('Pick your handle')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  it('starts offline', async () => {
    const app = await renderApp();
    await screen.unmountAsync();
    app.fake.setOnline(false);

    await app.restart();

    expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });

  it('is not restored from a token that survived a reinstall', async () => {
    const app = await renderApp();
    await AsyncStorage.clear();

    await app.restart();

    expect(app.getPathname()).toBe('/sign-in');
    expect(await app.services.tokenStorage.read()).toBeNull();
  });

  it('keeps unsent reviews when it expires, and uploads them after signing in', async () => {
    const app = await renderWithUnsentReview();
    const onlineFetch = app.services.fetch;
    const rejectedToken = 'Bearer test-token';
    app.services.fetch = async (url, init) =>
      init.headers.get('Authorization') === rejectedToken
        ? new Response('{"code":"unauthenticated","message":"Expired"}', { status: 401 })
        : onlineFetch(url, init);
    await screen.unmountAsync();
    app.fake.setOnline(true);
    await app.restart();
    await screen.findByText(/^Please sign in again/);

    await submitSignIn();

    await advanceTime(1_000);
    expect(app.fake.study.logs).toHaveLength(1);
  });

  it('gives a second account the default settings', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    fireEvent.press(await screen.findByRole('switch', { name: 'Haptics', checked: true }));
    await submitSignOut();
    app.fake.auth.user = buildCurrentUser({ id: 'second-user' });

    await submitSignIn();

    await screen.findByRole('tab', { name: 'Feed' });
    expect(useSettingsStore.getState().isHapticsEnabled).toBe(true);
  });

  it("shows a second account none of the first one's decks", async () => {
    const app = await renderApp({ fake: createFakeWithDeck(), initialUrl: '/settings' });
    await screen.findByText(/^Synced/);
    await submitSignOut();
    app.fake.auth.user = buildCurrentUser({ id: 'second-user' });
    app.fake.fail('post', '/reviews/sync', new FakeApiError(500, 'internal_error'));

    await submitSignIn();

    fireEvent.press(await screen.findByRole('tab', { name: 'Library' }));
    await advanceTime(1_000);
    expect(screen.queryByText('Genetics')).toBeNull();
  });
});

describe('the error boundary', () => {
  it('recovers when the database opens on the second try', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const open = jest.fn(async () => openTestConnection());
    open.mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp({ services: { sqlite: { open } } });

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    consoleError.mockRestore();
    consoleWarn.mockRestore();
  });
});

describe('Settings', () => {
  it('keeps haptics off after a restart', async () => {
    const app = await renderApp({ initialUrl: '/settings' });

    fireEvent.press(await screen.findByRole('switch', { name: 'Haptics', checked: true }));

    await app.restart();
    expect(useSettingsStore.getState().isHapticsEnabled).toBe(false);
  });

  it('saves the review pace to the account', async () => {
    const { fake } = await renderApp({ initialUrl: '/settings' });
    await pressButton(/Review pace/);

    await pressRadio(/^Relaxed/);

    expect(fake.auth.user.reviewPace).toBe('relaxed');
  });

  it('shares the exported data as a file', async () => {
    const now = new Date('2027-05-12T09:00');
    const { services } = await renderApp({ initialUrl: '/settings', now });

    await pressButton(/Export my data/);

    await advanceTime(1_000);
    expect(services.files.shareFile).toHaveBeenCalledWith(
      'exports/riffle-2027-05-12.json',
      'application/json',
    );
  });

  it('saves the exported data as a stream', async () => {
    const { services } = await renderApp({ initialUrl: '/settings' });

    await pressButton(/Export my data/);

    await advanceTime(1_000);
    const [, content] = jest.mocked(services.files.saveExport).mock.lastCall;
    const { value } = await content.getReader().read();
    expect(new TextDecoder().decode(value)).toContain('"tables"');
  });

  it('does not share an export whose download ends after signing out', async () => {
    const saveExport = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 30_000, 'uri')));
    const files = createTestFiles({ saveExport });
    await renderApp({ initialUrl: '/settings', services: { files } });
    await pressButton(/Export my data/);
    await submitSignOut();

    await advanceTime(30_000);

    expect(saveExport).toHaveBeenCalledTimes(1);
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  it('deletes cached files on signing out', async () => {
    const { services } = await renderApp({ initialUrl: '/settings' });

    await submitSignOut();

    expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('drops an export that arrives after signing out', async () => {
    const { fake, services } = await renderApp({ initialUrl: '/settings' });
    fake.on('get', '/me/export', async () => {
      await new Promise((resolve) => setTimeout(resolve, 60_000));
      return { exportedAt: new Date().toISOString(), tables: {} };
    });
    await pressButton(/Export my data/);
    await submitSignOut();

    await advanceTime(60_000);

    expect(fake.listBodies('/me/export')).toHaveLength(1);
    expect(services.files.saveExport).not.toHaveBeenCalled();
  });

  it('warns before signing out with an unsent review', async () => {
    await renderWithUnsentReview();

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 answer is only on this phone\./)).toBeOnTheScreen();
  });

  it('removes an unblocked person from the list', async () => {
    const fake = createApiFake();
    fake.settings.blockedPeople = [
      { id: 'vic', handle: 'vic', displayName: 'Vic', avatarKey: null },
    ];
    await renderApp({ fake, initialUrl: '/settings/blocked' });

    await pressButton('Unblock Vic');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion() {
    await typeInto('Your password', 'correct horse');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('clears the token, settings, database and unsent files from the phone', async () => {
    const initialUrl = '/settings/delete-account';
    const app = await renderApp({ fake: createFakeWithDeck(), initialUrl });
    const deleteFile = jest.spyOn(app.services.files, 'deleteFile');
    const files = [{ path: 'uploads/page.jpg', mediaKey: null }];
    await addPendingImport(await openDatabase(app), { id: 'photo', status: 'failed', files });

    await submitDeletion();

    await screen.findByText('Your account has been deleted.');
    const connection = await app.services.sqlite.open(DATABASE_FILE_NAME);
    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await app.services.tokenStorage.read()).toBeNull();
    expect(deleteFile).toHaveBeenCalledWith('uploads/page.jpg');
  });

  it('deletes cached files', async () => {
    const { services } = await renderApp({ initialUrl: '/settings/delete-account' });

    await submitDeletion();

    await screen.findByText('Your account has been deleted.');
    expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('erases the database when the cached files cannot be deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { services } = await renderApp({ initialUrl: '/settings/delete-account' });
    jest.mocked(services.files.deleteCachedFiles).mockRejectedValue(new Error('File is locked'));
    const deleteDatabase = jest.spyOn(services.sqlite, 'delete');

    await submitDeletion();

    await screen.findByText('Your account has been deleted.');
    expect(deleteDatabase).toHaveBeenCalledTimes(1);
  });

  it('keeps the session after a wrong password', async () => {
    const app = await renderApp({ initialUrl: '/settings/delete-account' });
    app.fake.fail('delete', '/me', new FakeApiError(401, 'incorrect_password'));

    await submitDeletion();

    expect(await screen.findByText("That isn't your password.")).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/settings/delete-account');
  });
});
