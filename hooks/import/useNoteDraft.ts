import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { readImportDraft, writeImportDraft } from '@/services/database/import-drafts';

/** Text that survives leaving the screen and a killed app. */
export function useNoteDraft(): [string, (text: string) => void] {
  const { database } = useAccount();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    // The read can wait behind a sync. Input that arrives meanwhile takes precedence.
    void readImportDraft<string>(database, 'note').then((storedText) =>
      setText((enteredText) => enteredText ?? storedText),
    );
  }, [database]);

  function saveText(nextText: string): void {
    setText(nextText);
    void writeImportDraft(database, 'note', nextText);
  }

  return [text ?? '', saveText];
}
