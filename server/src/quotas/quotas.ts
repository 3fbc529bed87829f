import { ApiError, type ApiErrorCode } from '../http/api-error';

/** Each limit is per account, unless its name says otherwise. They also bound the unpaged lists. */
const QUOTAS = {
  ownedCards: { limit: 500_000, code: 'library_full' },
  // A sync cursor takes 60 bytes for each deck, of a request body's 1 MB.
  studiedDecks: { limit: 5_000, code: 'too_many_decks' },
  sources: { limit: 20_000, code: 'too_many_sources' },
  sourceTextBytes: { limit: 500_000_000, code: 'too_many_sources' },
  sentMessages: { limit: 1_000_000, code: 'too_many_messages' },
  directChats: { limit: 5_000, code: 'too_many_chats' },
  followees: { limit: 2_000, code: 'too_many_follows' },
  blockedUsers: { limit: 2_000, code: 'too_many_blocks' },
  groups: { limit: 500, code: 'too_many_groups' },
  decksPerGroup: { limit: 500, code: 'too_many_group_decks' },
} satisfies Record<string, { limit: number; code: ApiErrorCode }>;

/** Call after the insert that raised `usage`: a refusal rolls it back, and a retry passes. */
export function enforceQuota(quotaName: keyof typeof QUOTAS, usage: number): void {
  const { limit, code } = QUOTAS[quotaName];
  if (usage > limit) throw new ApiError(code, `Quota ${quotaName} of ${limit} would be exceeded`);
}
