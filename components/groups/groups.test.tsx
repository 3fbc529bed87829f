import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { createApiFake, FakeApiError, type ApiFake } from '@/test/api-fake';
import { buildGroup, buildGroupMember } from '@/test/api-fake/groups';
import { buildSyncedDeck } from '@/test/local-data';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton, typeInto } from '@/test/user-actions';

/** Maya, who is signed in, owns a group with Jonas and Priya. */
function createGroupFake(overrides: Partial<Schemas['Group']> = {}): ApiFake {
  const fake = createApiFake();
  fake.groups.groups = [
    buildGroup(
      [
        buildGroupMember(fake.auth.user, { weeklyXp: 1200, rank: 1 }),
        buildGroupMember({ id: 'jonas', displayName: 'Jonas' }, { weeklyXp: 860, rank: 2 }),
        buildGroupMember({ id: 'priya', displayName: 'Priya' }, { weeklyXp: null }),
      ],
      overrides,
    ),
  ];
  return fake;
}

async function publishDecks(fake: ApiFake, decks: Schemas['GroupDeck'][]): Promise<void> {
  fake.groups.groups = fake.groups.groups.map((group) => ({ ...group, decks }));
  fake.realtime.publishEvent({ type: 'refresh', topics: ['groups'] });
  await advanceTime(10);
}

describe('Group', () => {
  it('lists a member with private progress without figures', async () => {
    await renderApp({ initialUrl: '/groups/group-1', fake: createGroupFake() });

    expect(await screen.findByRole('button', { name: /Priya/ })).toHaveTextContent(/Private$/);
  });

  it('tells a non-member why it is closed', async () => {
    const fake = createApiFake();
    fake.fail('get', '/groups/{id}', new FakeApiError(403, 'not_group_member'));

    await renderApp({ initialUrl: '/groups/group-1', fake });

    expect(await screen.findByText('Only members can see this group.')).toBeOnTheScreen();
  });

  it.each([
    ['Share with the group', [{ deckId: 'deck-1', isAudienceConfirmed: true }]],
    ['Cancel', []],
  ])('attaches a friends-only deck according to "%s"', async (answer, expectedBodies) => {
    const fake = createGroupFake();
    fake.study.decks = [buildSyncedDeck({ ownerId: fake.auth.user.id, visibility: 'friends' })];
    await renderApp({ initialUrl: '/groups/group-1', fake });
    await pressButton(/Share a deck/);
    await pressButton(/Cell Biology/);

    await pressButton(answer);

    expect(fake.listBodies('/groups/group-1/decks')).toEqual(expectedBodies);
  });

  it("leaves a deck's sheet closed when the deck is detached and attached again", async () => {
    const decks = [{ ...buildSyncedDeck({ ownerId: 'jonas' }), cardCount: 12, learners: [] }];
    const fake = createGroupFake({ decks });
    await renderApp({ initialUrl: '/groups/group-1', fake });
    await pressButton(/Cell Biology/);

    await publishDecks(fake, []);
    await publishDecks(fake, decks);

    expect(screen.getByRole('button', { name: /Cell Biology/ })).toBeOnTheScreen();
    expect(screen.queryByText('Add to my feed')).not.toBeOnTheScreen();
  });

  it('returns to the Friends tab after leaving', async () => {
    const app = await renderApp({ initialUrl: '/groups/group-1', fake: createGroupFake() });
    await pressButton('Leave group');

    await pressButton('Leave');

    expect(await screen.findByText('You left the group')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/friends');
  });
});

describe('Group Settings', () => {
  const initialUrl = '/groups/group-1/settings';

  it('is closed to a member who is not the owner', async () => {
    await renderApp({ initialUrl, fake: createGroupFake({ ownerId: 'jonas' }) });

    expect(await screen.findByText("Only the group's owner can do that.")).toBeOnTheScreen();
  });

  it('invites "@Ann" as ann', async () => {
    const { fake } = await renderApp({ initialUrl, fake: createGroupFake() });
    await typeInto('Invite by handle', '@Ann');

    await pressButton('Invite');

    expect(fake.listBodies('/groups/group-1/invitations')).toEqual([{ handle: 'ann' }]);
  });

  async function inviteUnknownHandle(): Promise<void> {
    const { fake } = await renderApp({ initialUrl, fake: createGroupFake() });
    fake.fail('post', '/groups/{id}/invitations', new FakeApiError(404, 'handle_not_found'));
    await typeInto('Invite by handle', 'nobody');
    await pressButton('Invite');
  }

  it('keeps an unknown handle in the field with the reason', async () => {
    await inviteUnknownHandle();

    expect(await screen.findByText('Nobody has that handle.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite by handle')).toHaveDisplayValue('nobody');
  });

  it('clears the reason when the handle is edited', async () => {
    await inviteUnknownHandle();
    await screen.findByText('Nobody has that handle.');

    await typeInto('Invite by handle', 'noor');

    expect(screen.queryByText('Nobody has that handle.')).not.toBeOnTheScreen();
  });
});
