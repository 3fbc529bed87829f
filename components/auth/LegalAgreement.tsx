import type { ReactElement, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useAbout } from '@/hooks/auth/useAbout';

import { useOpenLink } from './useOpenLink';

function InlineLink({ url, children }: { url: string; children?: ReactNode }): ReactElement {
  const openLink = useOpenLink();
  return (
    <Text variant="captionStrong" role="link" onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

export function LegalAgreement(): ReactElement | null {
  const about = useAbout();
  if (!about?.termsUrl || !about.privacyUrl) return null;

  return (
    <Text variant="caption" color={colors.textSecondary} align="center" style={styles.text}>
      <Trans
        i18nKey="auth.agreement"
        components={{
          terms: <InlineLink url={about.termsUrl} />,
          privacy: <InlineLink url={about.privacyUrl} />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 'auto' },
});
