import { Redirect, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ImportEffects } from '@/components/import/ImportEffects';
import { LiveBannerLayout } from '@/components/live/LiveBannerLayout';
import { useOpenPendingLink, useStorePendingLink } from '@/hooks/auth/usePendingLink';
import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { AccountEffects } from './AccountEffects';
import { AccountProvider } from './AccountProvider';
import { STACK_SCREEN_OPTIONS } from './stack-options';

function PendingLinkRecorder(): null {
  useStorePendingLink();
  return null;
}

function SignedInStack(): ReactElement {
  useHideSplashScreen();
  useOpenPendingLink();

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export function SignedInLayout(): ReactElement {
  const session = useSessionStore((state) => state.session);
  // A route that was merely open when the session ended is not reopened for the next user.
  const [wasOpenedWithoutAccount] = useState(!session?.user.handle);

  if (!session?.user.handle) {
    return (
      <>
        {wasOpenedWithoutAccount && <PendingLinkRecorder />}
        <Redirect href={session ? '/choose-handle' : '/sign-in'} />
      </>
    );
  }

  return (
    <AccountProvider key={session.token} session={session}>
      <AccountEffects />
      <ImportEffects />
      <LiveBannerLayout>
        <SignedInStack />
      </LiveBannerLayout>
    </AccountProvider>
  );
}
