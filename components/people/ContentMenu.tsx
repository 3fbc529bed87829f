import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';

interface Props {
  title: string;
  reportTarget: ComponentProps<typeof ReportSheet>['target'];
  onShare: () => void;
  extraActions?: SheetAction[];
}

/** The header menu of another user's profile or deck. */
export function ContentMenu({
  title,
  reportTarget,
  onShare,
  extraActions = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <IconButton
        icon="more"
        accessibilityLabel={t('people.menu')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        actions={[
          { label: t('people.share.action'), icon: 'share', onPress: onShare },
          { label: t('settings.report.action'), icon: 'flag', onPress: () => setIsReporting(true) },
          ...extraActions,
        ]}
      />
      <ReportSheet
        target={isReporting ? reportTarget : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
