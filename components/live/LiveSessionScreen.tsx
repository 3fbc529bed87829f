import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, QueryContent, Screen, SkeletonPanel, SkeletonRows } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useLiveSession } from '@/hooks/live/useLiveSession';
import { useParticipation } from '@/hooks/live/useParticipation';
import { getErrorMessage } from '@/i18n/error-message';
import { isRefusal } from '@/lib/api-error';
import type { Schemas } from '@/services/api/types';

import { LiveLobby } from './LiveLobby';
import { LiveQuestion } from './LiveQuestion';
import { LiveResults } from './LiveResults';
import { LiveReveal } from './LiveReveal';
import { useLeaveConfirmation } from './useLeaveConfirmation';

interface SessionProps {
  session: Schemas['LiveSession'];
}

function RunningSession({ session }: SessionProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { question, reveal } = session;
  if (!question) return <LiveLobby session={session} />;
  if (reveal) return <LiveReveal session={session} question={question} reveal={reveal} />;
  return <LiveQuestion key={question.index} session={session} question={question} />;
}

function LoadedSession({ session }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const { joinError, isJoining, retryJoin, leaveSession } = useParticipation(session);
  useLeaveConfirmation(session, leaveSession);

  if (joinError) {
    return (
      <Screen navigation="close" title={t('live.title')}>
        <ErrorState
          title={t('live.joinFailed')}
          message={getErrorMessage(joinError)}
          onRetry={retryJoin}
          isRetrying={isJoining}
        />
      </Screen>
    );
  }
  return session.state === 'ended' ? (
    <LiveResults session={session} />
  ) : (
    <RunningSession session={session} />
  );
}

export function LiveSessionScreen({ liveSessionId }: { liveSessionId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useLiveSession(liveSessionId);
  if (query.data && !isRefusal(query.error)) return <LoadedSession session={query.data} />;

  const skeleton = (
    <>
      <SkeletonPanel height={240} radius={radii.card} />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen navigation="close" title={t('live.title')}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
