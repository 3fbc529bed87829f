import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, RowGroup } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useSessionStore } from '@/hooks/auth/useSessionStore';

/** Says why the user is back at sign-in, unless they signed out themselves. */
export function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  if (endReason === null || endReason === 'signedOut') return null;

  return (
    <RowGroup>
      <Row
        leading={<Icon name="info" color={colors.info} />}
        title={t(`auth.signIn.${endReason}`)}
        titleVariant="body"
      />
    </RowGroup>
  );
}
