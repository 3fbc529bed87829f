import { planReminders, type ReminderInput } from './plan-reminders';

function getLocalTime(dateTime: string): number {
  return new Date(dateTime).getTime();
}

function buildInput(overrides: Partial<ReminderInput>): ReminderInput {
  return {
    now: getLocalTime('2027-05-10T09:00'),
    minutesOfDay: [],
    isStreakReminderEnabled: true,
    dueTimes: [],
    streakDays: 0,
    todayReviewCount: 0,
    ...overrides,
  };
}

describe('planReminders', () => {
  it('plans nothing when no card will be due', () => {
    expect(planReminders(buildInput({ minutesOfDay: [720] }))).toEqual([]);
  });

  it('starts at the first chosen time at which a card is due', () => {
    const dueTimes = [getLocalTime('2027-05-11T13:00'), getLocalTime('2027-05-12T07:00')];

    const reminders = planReminders(buildInput({ minutesOfDay: [480, 1110], dueTimes }));

    expect(reminders.slice(0, 2)).toEqual([
      { kind: 'study', at: getLocalTime('2027-05-11T18:30'), dueCount: 1 },
      { kind: 'study', at: getLocalTime('2027-05-12T08:00'), dueCount: 2 },
    ]);
  });

  it('omits a time that has passed today', () => {
    const reminders = planReminders(buildInput({ minutesOfDay: [480], dueTimes: [0] }));

    expect(reminders[0]?.at).toBe(getLocalTime('2027-05-11T08:00'));
  });

  it('warns this evening while today does not qualify for the streak', () => {
    expect(planReminders(buildInput({ streakDays: 3, todayReviewCount: 4 }))).toEqual([
      {
        kind: 'streak',
        at: getLocalTime('2027-05-10T20:00'),
        streakDays: 3,
        remainingReviewCount: 6,
      },
    ]);
  });

  it('warns tomorrow evening once today qualifies', () => {
    expect(planReminders(buildInput({ streakDays: 4, todayReviewCount: 12 }))).toEqual([
      {
        kind: 'streak',
        at: getLocalTime('2027-05-11T20:00'),
        streakDays: 4,
        remainingReviewCount: 10,
      },
    ]);
  });

  it('does not warn when the streak reminder is off', () => {
    expect(planReminders(buildInput({ streakDays: 3, isStreakReminderEnabled: false }))).toEqual(
      [],
    );
  });

  it('replaces a study reminder that coincides with the streak reminder', () => {
    const input = buildInput({ streakDays: 3, minutesOfDay: [1200], dueTimes: [0] });

    const reminders = planReminders(input);

    expect(reminders.slice(0, 2)).toMatchObject([
      { kind: 'streak', at: getLocalTime('2027-05-10T20:00') },
      { kind: 'study', at: getLocalTime('2027-05-11T20:00') },
    ]);
  });
});
