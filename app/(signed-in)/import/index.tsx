import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IMPORT_PATHS, type ImportKind } from '@/components/import/import-paths';
import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { kind, deckId } = useLocalSearchParams<{ kind?: ImportKind; deckId?: string }>();
  if (kind && Object.hasOwn(IMPORT_PATHS, kind))
    return <Redirect href={{ pathname: IMPORT_PATHS[kind], params: { deckId } }} />;
  return <ImportScreen />;
}
