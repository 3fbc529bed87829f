import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/auth/useOpenLink';
import { Icon } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useAbout } from '@/hooks/auth/useAbout';

import { IconRow } from './IconRow';
import { SettingsSection } from './SettingsSection';

const LINKS = [
  { name: 'terms', icon: 'document' },
  { name: 'privacy', icon: 'shield' },
  { name: 'contact', icon: 'mail' },
] as const;

/** Lists only the links that the operator has configured. */
export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();

  return (
    <SettingsSection title={t('settings.sections.about')}>
      {LINKS.map(({ name, icon }) => {
        const url = about?.[`${name}Url`];
        if (!url) return null;
        return (
          <IconRow
            key={name}
            icon={icon}
            title={t(`settings.about.${name}`)}
            value={<Icon name="externalLink" size={18} color={colors.textSecondary} />}
            hasChevron={false}
            onPress={() => openLink(url)}
          />
        );
      })}
      <IconRow
        icon="info"
        title={t('settings.about.version')}
        value={Constants.expoConfig?.version}
      />
    </SettingsSection>
  );
}
