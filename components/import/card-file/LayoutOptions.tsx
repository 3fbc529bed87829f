import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Row, RowGroup, SectionHeader, Switch } from '@/components/ui';
import type { ChosenLayout } from '@/hooks/import/useCardFilePreview';
import { importMessages } from '@/i18n/en/import';
import type { Schemas } from '@/services/api/types';

type Layout = Schemas['CardFileLayout'];

const SEPARATORS = Object.keys(importMessages.cardFile.separators) as Layout['separator'][];
const ENCODINGS = Object.keys(importMessages.cardFile.encodings) as Layout['encoding'][];

interface SelectRowProps<Value> {
  title: string;
  value: Value;
  options: { value: Value; label: string; description?: string }[];
  onChange: (value: Value) => void;
}

function SelectRow<Value>({
  title,
  value,
  options,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = options.map((option) => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Row
        title={title}
        value={actions.find((action) => action.isSelected)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}

interface Props {
  preview: Schemas['CardFilePreview'];
  onChange: (changes: ChosenLayout) => void;
}

export function LayoutOptions({ preview: { layout, columns }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { frontColumn, backColumn } = layout;
  const columnOptions = columns.map(({ index, sample }) => ({
    value: index,
    label: t('import.cardFile.column', { number: index + 1 }),
    description: sample,
  }));

  // Choosing the column of the other side swaps the two.
  const chooseFront = (column: number): void =>
    onChange({ frontColumn: column, backColumn: column === backColumn ? frontColumn : backColumn });
  const chooseBack = (column: number): void =>
    onChange({
      backColumn: column,
      frontColumn: column === frontColumn ? backColumn : frontColumn,
    });

  return (
    <>
      <SectionHeader title={t('import.cardFile.layout')} />
      <RowGroup>
        <SelectRow
          title={t('import.cardFile.front')}
          value={frontColumn}
          options={columnOptions}
          onChange={chooseFront}
        />
        <SelectRow
          title={t('import.cardFile.back')}
          value={backColumn}
          options={columnOptions}
          onChange={chooseBack}
        />
        <SelectRow
          title={t('import.cardFile.separator')}
          value={layout.separator}
          options={SEPARATORS.map((value) => ({
            value,
            label: t(`import.cardFile.separators.${value}`),
          }))}
          onChange={(separator) =>
            onChange({ separator, frontColumn: undefined, backColumn: undefined })
          }
        />
        <SelectRow
          title={t('import.cardFile.encoding')}
          value={layout.encoding}
          options={ENCODINGS.map((value) => ({
            value,
            label: t(`import.cardFile.encodings.${value}`),
          }))}
          onChange={(encoding) => onChange({ encoding })}
        />
        {(['hasHeaderRow', 'isHtml'] as const).map((field) => (
          <Row
            key={field}
            title={t(`import.cardFile.${field}`)}
            trailing={
              <Switch
                accessibilityLabel={t(`import.cardFile.${field}`)}
                value={layout[field]}
                onValueChange={(value) => onChange({ [field]: value })}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
