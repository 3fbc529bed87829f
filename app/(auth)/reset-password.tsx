import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';

export default function ResetPasswordRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordScreen email={email} /> : <Redirect href="/forgot-password" />;
}
