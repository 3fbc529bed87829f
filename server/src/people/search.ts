import { normalizeSearchText } from '@riffle/domain';
import { and, desc, eq, like, ne } from 'drizzle-orm';

import { buildPersonVisibleCondition } from '../access/people';
import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { buildRelatedPersonColumns, type RelatedPerson } from './related-person';

const SEARCH_RESULT_COUNT = 20;
const HANDLE_PREFIX_PATTERN = /^[a-z0-9_]+$/;

/** Finds handles that start with `query`: the exact match, then followed people, then the rest. */
export async function searchPeople(
  database: Queryable,
  viewerId: string,
  query: string,
): Promise<RelatedPerson[]> {
  // A handle has no diacritics, so "Zoë" is looked up as "zoe". NFKC narrows full-width letters.
  const prefix = normalizeSearchText(query.normalize('NFKC')).replace(/^@/, '');
  if (!HANDLE_PREFIX_PATTERN.test(prefix)) return [];

  const columns = buildRelatedPersonColumns(viewerId);
  // The underscore is the only character of a handle that LIKE treats as a wildcard.
  const startsWithPrefix = like(users.handle, `${prefix.replaceAll('_', '\\_')}%`);
  return database
    .select(columns)
    .from(users)
    .where(and(startsWithPrefix, ne(users.id, viewerId), buildPersonVisibleCondition(viewerId)))
    .orderBy(desc(eq(users.handle, prefix)), desc(columns.isFollowing), users.handle)
    .limit(SEARCH_RESULT_COUNT);
}
