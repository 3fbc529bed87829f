import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, Row, RowGroup } from '@/components/ui';
import type { Schemas } from '@/services/api/types';

/** The first cards of a file, below what is wrong with it. */
export function SampleCards({ preview }: { preview: Schemas['CardFilePreview'] }): ReactElement {
  const { t } = useTranslation();
  const { sampleCards, skippedRowCount, skippedRows, hasEncodingErrors } = preview;
  if (sampleCards.length === 0) return <FieldError message={t('import.cardFile.noCards')} />;

  const skipReasons = skippedRows.map(({ reason, rowNumber }) =>
    t(`import.cardFile.skippedReasons.${reason}`, { rowNumber }),
  );
  return (
    <>
      {hasEncodingErrors && <FieldError message={t('import.cardFile.encodingErrors')} />}
      {skippedRowCount > 0 && (
        <FieldError
          message={[t('import.cardFile.skipped', { count: skippedRowCount }), ...skipReasons].join(
            ' ',
          )}
        />
      )}
      <RowGroup>
        {sampleCards.map((card, index) => (
          <Row key={index} title={card.prompt} subtitle={card.answer} />
        ))}
      </RowGroup>
    </>
  );
}
