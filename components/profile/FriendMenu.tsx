import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockPerson } from '@/components/moderation/useBlockPerson';
import { ContentMenu } from '@/components/people/ContentMenu';
import { useGoBack } from '@/components/ui';
import { useShareLink } from '@/hooks/people/useShareLink';
import type { Schemas } from '@/services/api/types';

export function FriendMenu({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation();
  const { shareProfile } = useShareLink();
  const blockPerson = useBlockPerson();
  const goBack = useGoBack();

  async function blockAndLeave(): Promise<void> {
    if (await blockPerson(person)) goBack();
  }

  return (
    <ContentMenu
      title={person.displayName}
      reportTarget={{ kind: 'user', id: person.id }}
      onShare={() => shareProfile(person)}
      extraActions={[
        {
          label: t('settings.block.action'),
          icon: 'block',
          isDestructive: true,
          onPress: blockAndLeave,
        },
      ]}
    />
  );
}
