import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/services/api/types';

import { formatActivitySubtitle } from './format-activity';
import { PersonAvatar } from './PersonAvatar';
import { ReactionButton, ReactionCount } from './ReactionButton';
import { StrongText } from './StrongText';

type Activity = Schemas['Activity'];

interface SentenceProps {
  name: string;
  payload: Activity['payload'];
}

function ActivitySentence({ name, payload }: SentenceProps): ReactElement {
  const { t } = useTranslation();

  function getSubject(): string {
    if (payload.kind === 'levelUp') return t('people.activity.level', { level: payload.level });
    if (payload.kind === 'achievement') return t(`achievements.${payload.code}.title`);
    return payload.deck?.title ?? '';
  }

  const components = {
    name: <StrongText text={name} />,
    subject: <StrongText text={getSubject()} />,
  };
  if (payload.kind !== 'studied') {
    return <Trans i18nKey={`people.activity.${payload.kind}`} components={components} />;
  }
  return (
    <Trans
      i18nKey={payload.deck ? 'people.activity.studiedDeck' : 'people.activity.studied'}
      count={payload.reviewCount}
      components={components}
    />
  );
}

/** Another's new deck opens that deck; their other activities open their profile. */
export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { person, payload } = activity;
  const isOwn = person.id === useAccount().userId;
  const href =
    payload.kind === 'deckCreated' ? `/shared-decks/${payload.deck.id}` : `/people/${person.id}`;

  return (
    <Row
      title={
        <ActivitySentence name={isOwn ? t('common.you') : person.displayName} payload={payload} />
      }
      subtitle={formatActivitySubtitle(activity, clock.now())}
      leading={<PersonAvatar person={person} />}
      value={isOwn && <ReactionCount count={activity.reactionCount} isHighlighted />}
      trailing={!isOwn && <ReactionButton activity={activity} />}
      hasChevron={false}
      onPress={isOwn ? undefined : () => router.push(href)}
    />
  );
}
