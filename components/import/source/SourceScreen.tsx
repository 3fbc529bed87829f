import type { ReactElement } from 'react';

import { QueryContent, Screen, SkeletonPanel, SkeletonRows } from '@/components/ui';
import { useImportStore } from '@/hooks/import/useImportStore';
import { usePendingImports } from '@/hooks/import/usePendingImports';
import { useSource, type SourceDetail } from '@/hooks/import/useSource';
import { formatByteCount } from '@/lib/format-media';

import { describeProgress, getSourceName } from '../source-wording';
import { FailedSourceView } from './FailedSourceView';
import { JobProgressView } from './JobProgressView';
import type { JobStep } from './JobSteps';
import { PendingImportView } from './PendingImportView';
import { ReadySourceView } from './ReadySourceView';

const POLL_INTERVAL_MS = 400;

const skeleton = (
  <>
    <SkeletonPanel height={160} />
    <SkeletonRows rowCount={4} />
  </>
);

function RunningSourceView({
  source,
  step,
}: {
  source: SourceDetail;
  step: JobStep;
}): ReactElement {
  const { byteCount, progress } = source;
  return (
    <JobProgressView
      name={getSourceName(source)}
      currentStep={step}
      fraction={step === 'extracting' && progress ? progress.completed / progress.total : undefined}
      details={{
        uploading: byteCount ? formatByteCount(byteCount) : undefined,
        extracting: progress && progress.unit !== 'bytes' ? describeProgress(progress) : undefined,
      }}
    />
  );
}

function ServerSourceView({
  sourceId,
  isWatched,
}: {
  sourceId: string;
  isWatched: boolean;
}): ReactElement {
  const query = useSource(sourceId, POLL_INTERVAL_MS);
  const source = query.data;

  if (!source) {
    return (
      <Screen navigation="close">
        <QueryContent query={query} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  if (source.status === 'failed') return <FailedSourceView source={source} />;
  // A watched source that is ready is about to be replaced by its deck.
  if (source.status === 'ready' && !isWatched) return <ReadySourceView source={source} />;
  return <RunningSourceView source={source} step={source.status} />;
}

export function SourceScreen({ sourceId }: { sourceId: string }): ReactElement {
  const { data: pendingImports, isFetchedAfterMount } = usePendingImports();
  const isWatched = useImportStore((state) => state.watchedSourceIds.includes(sourceId));
  const pendingImport = pendingImports?.find(({ id }) => id === sourceId);

  if (pendingImport) return <PendingImportView pendingImport={pendingImport} />;
  const isOnServer = isWatched || isFetchedAfterMount;
  if (isOnServer) return <ServerSourceView sourceId={sourceId} isWatched={isWatched} />;
  return <Screen navigation="close">{skeleton}</Screen>;
}
