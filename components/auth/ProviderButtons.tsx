import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale, RequestError, Spinner, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAbout } from '@/hooks/auth/useAbout';
import { useProviderSignIn } from '@/hooks/auth/useProviderSignIn';

import { AppleLogo, GoogleLogo } from './ProviderLogos';

/** Each provider's branding rules fix the logo, the fill and the full title. */
const BRANDS = {
  apple: { logo: <AppleLogo />, backgroundColor: '#000000' },
  google: { logo: <GoogleLogo />, backgroundColor: '#131314' },
};

/** One button for each provider that the server has configured. */
export function ProviderButtons(): ReactElement {
  const { t } = useTranslation();
  const providers = useAbout()?.signInProviders ?? [];
  const signIn = useProviderSignIn();

  return (
    <>
      {providers.map((provider) => {
        const { logo, backgroundColor } = BRANDS[provider];
        const isBusy = signIn.isPending && signIn.variables === provider;
        return (
          <PressableScale
            key={provider}
            accessibilityLabel={t(`auth.providers.${provider}`)}
            aria-busy={isBusy}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(provider)}
            style={[styles.button, { backgroundColor }]}
          >
            {isBusy ? <Spinner size={19} /> : logo}
            <Text variant="bodyStrong" style={styles.label}>
              {t(`auth.providers.${provider}`)}
            </Text>
          </PressableScale>
        );
      })}
      <RequestError error={signIn.error} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.textDisabled,
  },
  label: { flexShrink: 1 },
});
