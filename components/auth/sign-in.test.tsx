import { fireEvent, screen } from '@testing-library/react-native';

import { createApiFake, FakeApiError } from '@/test/api-fake';
import { advanceTime, renderApp } from '@/test/render-app';

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function submitSignIn() {
  typeInto('E-mail', 'maya@example.com');
  typeInto('Password', 'correct horse');
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('opens the feed after signing in', async () => {
    await renderApp({ isSignedIn: false });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  it('says that the password is wrong on 401', async () => {
    const { fake } = await renderApp({ isSignedIn: false });
    fake.fail('post', '/auth/login', new FakeApiError(401, 'invalid_credentials'));

    await submitSignIn();

    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  });

  it('starts offline with the stored session', async () => {
    const app = await renderApp();
    app.fake.setOnline(false);

    await app.restart();

    expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });
});
