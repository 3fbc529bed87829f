import { useEffect, type ReactElement } from 'react';

import { useImportStore } from '@/hooks/import/useImportStore';
import { useRecoverPhotos } from '@/hooks/import/useRecoverPhotos';
import { useSourceList } from '@/hooks/import/useSourceList';
import { useUploadQueue } from '@/hooks/import/useUploadQueue';
import { isSourceRunning } from '@/lib/sources';

import { SourceWatcher } from './SourceWatcher';

/** Keeps imports going while the user is on other screens. Renders nothing visible. */
export function ImportEffects(): ReactElement {
  const watchedSourceIds = useImportStore((state) => state.watchedSourceIds);
  const watchSource = useImportStore((state) => state.watchSource);
  const unfinishedSources = useSourceList().data;
  useUploadQueue();
  useRecoverPhotos();

  // Jobs that were started before this launch, or on another phone.
  useEffect(() => {
    for (const source of unfinishedSources?.filter(isSourceRunning) ?? []) watchSource(source.id);
  }, [unfinishedSources, watchSource]);

  useEffect(() => () => useImportStore.setState(useImportStore.getInitialState()), []);

  return (
    <>
      {watchedSourceIds.map((sourceId) => (
        <SourceWatcher key={sourceId} sourceId={sourceId} />
      ))}
    </>
  );
}
