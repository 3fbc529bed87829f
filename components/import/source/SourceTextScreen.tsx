import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  QueryContent,
  RequestError,
  Screen,
  Skeleton,
  Text,
  useDiscardGuard,
  useGoBack,
  useOfflineBanner,
} from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useRegenerateSource } from '@/hooks/import/useRegenerateSource';
import { useSource, type SourceDetail } from '@/hooks/import/useSource';
import { splitTextIntoParts } from '@/lib/text-parts';

import { LongTextField } from '../LongTextField';
import { PasteButton } from '../PasteButton';
import { getSourceName } from '../source-wording';

/** A native text field becomes slow well below the length of a 200-page PDF. */
const PART_LENGTH = 10_000;

interface PartPagerProps {
  index: number;
  partCount: number;
  onChange: (index: number) => void;
}

function PartPager({ index, partCount, onChange }: PartPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevronLeft"
        accessibilityLabel={t('import.source.previousPart')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text color={colors.textSecondary}>
        {t('import.source.part', { number: index + 1, partCount })}
      </Text>
      <IconButton
        icon="chevronRight"
        accessibilityLabel={t('import.source.nextPart')}
        isDisabled={index === partCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

function TextEditor({ source }: { source: SourceDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [parts, setParts] = useState(() => splitTextIntoParts(source.extractedText, PART_LENGTH));
  const [partIndex, setPartIndex] = useState(0);
  const [isEdited, setIsEdited] = useState(false);
  const allowLeaving = useDiscardGuard(isEdited);
  const regeneration = useRegenerateSource(source.id);
  const part = parts[partIndex] ?? '';

  function changePart(text: string): void {
    setParts(parts.toSpliced(partIndex, 1, text));
    setIsEdited(true);
  }

  function leaveEditor(): void {
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      navigation="close"
      title={getSourceName(source)}
      action={<PasteButton onPaste={(text) => changePart(part + text)} />}
      banner={useOfflineBanner()}
      footer={
        <>
          <RequestError error={regeneration.error} />
          <Button
            label={t('import.makeCards')}
            icon="sparkles"
            isDisabled={!isEdited}
            isBusy={regeneration.isPending}
            onPress={() =>
              regeneration.mutate({ text: parts.join('') }, { onSuccess: leaveEditor })
            }
          />
        </>
      }
    >
      <LongTextField
        key={partIndex}
        label={t('import.source.editorTitle')}
        placeholder={t('import.source.textPlaceholder')}
        hint={source.cardCount > 0 ? t('import.source.editorHint') : undefined}
        value={part}
        onChangeText={changePart}
      />
      {parts.length > 1 && (
        <PartPager index={partIndex} partCount={parts.length} onChange={setPartIndex} />
      )}
    </Screen>
  );
}

export function SourceTextScreen({ sourceId }: { sourceId: string }): ReactElement {
  const query = useSource(sourceId);
  if (query.data) return <TextEditor source={query.data} />;
  return (
    <Screen navigation="close">
      <QueryContent query={query} skeleton={<Skeleton height={320} radius={radii.control} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
