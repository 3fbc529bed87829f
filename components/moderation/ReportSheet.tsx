import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportReason,
  type ReportTargetKind,
} from '@riffle/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RequestError, Row, RowGroup, Sheet, TextField, useToast } from '@/components/ui';
import { useCreateReport } from '@/hooks/moderation/useCreateReport';

interface ReportTarget {
  kind: ReportTargetKind;
  id: string;
}

interface Props {
  /** The sheet is open while this is not null. */
  target: ReportTarget | null;
  onClose: () => void;
}

function ReportForm({
  target,
  isVisible,
  onClose,
}: Props & { target: ReportTarget; isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const createReport = useCreateReport();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');

  function handleSent(): void {
    onClose();
    setReason(null);
    setDetails('');
    showToast({ message: t('settings.report.sent'), tone: 'success' });
  }

  function sendReport(): void {
    if (!reason) return;
    const report = { targetKind: target.kind, targetId: target.id, reason, details };
    createReport.mutate(report, { onSuccess: handleSent });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`settings.report.titles.${target.kind}`)}
      footer={
        <>
          <RequestError error={createReport.error} />
          <Button
            label={t('settings.report.submit')}
            isDisabled={!reason}
            isBusy={createReport.isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <RowGroup isRaised>
        {REPORT_REASONS.map((option) => (
          <Row
            key={option}
            title={t(`settings.report.reasons.${option}`)}
            hasChevron={false}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </RowGroup>
      <TextField
        isRaised
        label={t('settings.report.details')}
        isLabelHidden
        hint={t('settings.report.hint')}
        multiline
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
    </Sheet>
  );
}

export function ReportSheet({ target, onClose }: Props): ReactElement | null {
  // Keeping the last target lets the sheet slide out, and keeps the draft if it opens again.
  const [lastTarget, setLastTarget] = useState(target);
  if (target && target.id !== lastTarget?.id) setLastTarget(target);
  if (!lastTarget) return null;

  return (
    <ReportForm
      key={lastTarget.id}
      target={lastTarget}
      isVisible={target !== null}
      onClose={onClose}
    />
  );
}
