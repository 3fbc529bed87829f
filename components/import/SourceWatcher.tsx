import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { openCardCheck } from '@/components/library/open-card-check';
import { useToast } from '@/components/ui';
import { sourceKeys } from '@/hooks/import/source-keys';
import { useImportStore } from '@/hooks/import/useImportStore';
import { useSource, type SourceDetail } from '@/hooks/import/useSource';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { isRefusal } from '@/lib/api-error';
import { isSourceRunning } from '@/lib/sources';

import { getSourceName } from './source-wording';

/** Announces the outcome of a job, wherever the user is, once its cards are on the phone. */
export function SourceWatcher({ sourceId }: { sourceId: string }): null {
  const { t } = useTranslation();
  const showToast = useToast();
  const syncNow = useSyncNow();
  const queryClient = useQueryClient();
  const unwatchSource = useImportStore((state) => state.unwatchSource);
  const jobPath = `/sources/${sourceId}`;
  const isJobOpen = usePathname() === jobPath;
  const { data, error } = useSource(sourceId);
  const finishedSource = data && !isSourceRunning(data) ? data : null;

  const announceOutcome = useEffectEvent((source: SourceDetail) => {
    const deckPath = `/decks/${source.deckId}`;
    const createAction = (path: string): { label: string; onPress: () => void } => ({
      label: t('import.job.open'),
      onPress: () => router.push(path),
    });

    if (source.status === 'ready') {
      const cards = t('import.job.readyToast', { count: source.cardCount });
      const message =
        source.awardedXp > 0
          ? t('import.job.readyToastWithXp', { message: cards, xp: source.awardedXp })
          : cards;
      const checkAction = {
        label: t('library.check.open'),
        onPress: () => openCardCheck(source.deckId, source.id),
      };
      showToast({
        message,
        tone: 'success',
        action: isJobOpen ? checkAction : createAction(deckPath),
      });
      if (isJobOpen) router.dismissTo(deckPath);
    } else if (!isJobOpen) {
      showToast({
        message: t('import.job.failedToast', { name: getSourceName(source) }),
        tone: 'error',
        action: createAction(jobPath),
      });
    }
    unwatchSource(sourceId);
  });

  useEffect(() => {
    if (!finishedSource) return undefined;
    let isCurrent = true;
    void queryClient.invalidateQueries({ queryKey: sourceKeys.lists });
    void syncNow().then(() => isCurrent && announceOutcome(finishedSource));
    return () => {
      isCurrent = false;
    };
  }, [finishedSource, queryClient, syncNow]);

  useEffect(() => {
    if (isRefusal(error)) unwatchSource(sourceId);
  }, [error, sourceId, unwatchSource]);

  return null;
}
