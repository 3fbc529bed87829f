import { i18n } from '@/i18n';

export function formatGroupSize(memberCount: number, deckCount: number): string {
  return i18n.t('groups.size', {
    members: i18n.t('groups.memberCount', { count: memberCount }),
    decks: i18n.t('library.deckCount', { count: deckCount }),
  });
}

export function formatMemberName(
  person: { id: string; displayName: string },
  viewerId: string,
): string {
  return person.id === viewerId ? i18n.t('common.you') : person.displayName;
}
