import { create } from 'zustand';

import { useAccount } from '@/hooks/useAccount';

const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

/** The composer's text. It outlives the screen, so leaving a conversation drops no draft. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const entryKey = `${useAccount().userId}/${conversationId}`;
  const draft = useDraftStore((drafts) => drafts[entryKey] ?? '');
  return [draft, (text) => useDraftStore.setState({ [entryKey]: text })];
}
