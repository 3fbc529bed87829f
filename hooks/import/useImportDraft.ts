import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import {
  readImportDraft,
  writeImportDraft,
  type ImportDraftKind,
} from '@/services/database/import-drafts';

/**
 * State that survives leaving the screen and a killed app. It is undefined while it loads.
 * `emptyDraft` must be a constant.
 */
export function useImportDraft<Draft>(
  kind: ImportDraftKind,
  emptyDraft: Draft,
): [Draft | undefined, (draft: Draft) => void] {
  const { database } = useAccount();
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    // The read can wait behind a sync. Input that arrives meanwhile takes precedence.
    void readImportDraft<Draft>(database, kind).then((storedDraft) =>
      setDraft((enteredDraft) => enteredDraft ?? storedDraft ?? emptyDraft),
    );
  }, [database, kind, emptyDraft]);

  const saveDraft = useCallback(
    (nextDraft: Draft) => {
      setDraft(nextDraft);
      void writeImportDraft(database, kind, nextDraft);
    },
    [database, kind],
  );
  return [draft, saveDraft];
}
