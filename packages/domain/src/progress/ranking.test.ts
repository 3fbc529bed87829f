import { findNearestFriend, rankByWeeklyXp } from './ranking';

describe('rankByWeeklyXp', () => {
  it('gives equal XP the same rank and skips the next', () => {
    expect(rankByWeeklyXp([{ weeklyXp: 10 }, { weeklyXp: 40 }, { weeklyXp: 40 }])).toEqual([
      { weeklyXp: 40, rank: 1 },
      { weeklyXp: 40, rank: 1 },
      { weeklyXp: 10, rank: 3 },
    ]);
  });
});

describe('findNearestFriend', () => {
  const friends = [{ weeklyXp: 900 }, { weeklyXp: 100 }, { weeklyXp: 500 }];

  it.each([
    ['the nearest ahead, though another is closer behind', 110, 500],
    ['a friend with equal XP', 500, 500],
    ['the nearest behind for the leader', 1_000, 900],
  ])('returns %s', (_description, ownWeeklyXp, expected) => {
    expect(findNearestFriend(friends, ownWeeklyXp)).toEqual({ weeklyXp: expected });
  });

  it('returns undefined without friends', () => {
    expect(findNearestFriend([], 100)).toBeUndefined();
  });
});
