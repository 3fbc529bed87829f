import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CreateAccountScreen } from '@/components/auth/CreateAccountScreen';

export default function CreateAccountRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <CreateAccountScreen initialEmail={email} />;
}
