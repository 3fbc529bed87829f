interface WeeklyEntry {
  weeklyXp: number;
}

/** Sorts by weekly XP, highest first. Entries with equal XP share a rank and keep their order. */
export function rankByWeeklyXp<Entry extends WeeklyEntry>(
  entries: readonly Entry[],
): (Entry & { rank: number })[] {
  const sortedEntries = [...entries].sort((first, second) => second.weeklyXp - first.weeklyXp);
  const sortedXp = sortedEntries.map((entry) => entry.weeklyXp);
  return sortedEntries.map((entry) => ({ ...entry, rank: sortedXp.indexOf(entry.weeklyXp) + 1 }));
}

/** Returns the nearest friend who is tied with `ownWeeklyXp` or ahead, else the nearest behind. */
export function findNearestFriend<Entry extends WeeklyEntry>(
  friends: readonly Entry[],
  ownWeeklyXp: number,
): Entry | undefined {
  const ascending = [...friends].sort((first, second) => first.weeklyXp - second.weeklyXp);
  return ascending.find(({ weeklyXp }) => weeklyXp >= ownWeeklyXp) ?? ascending.pop();
}
