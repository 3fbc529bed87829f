import { MAX_DECK_TITLE_LENGTH } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Icon,
  IconTile,
  PressableScale,
  Row,
  RowGroup,
  SectionHeader,
  Sheet,
  Text,
  TextField,
} from '@/components/ui';
import { colors, deckColors, radii, sizes, spacing } from '@/constants/theme';
import { useOwnDecks } from '@/hooks/import/useOwnDecks';
import type { DeckChoice } from '@/lib/deck-target';

interface Props {
  choice: DeckChoice;
  onChange: (choice: DeckChoice) => void;
}

function DeckOptions({ choice, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const decks = useOwnDecks();
  const [deckTitle, setDeckTitle] = useState(choice.deckTitle ?? '');
  const chooseNewDeck = (): void => onChange({ deckTitle: deckTitle.trim() });

  return (
    <>
      <TextField
        label={t('import.deck.nameLabel')}
        placeholder={t('import.deck.namePlaceholder')}
        value={deckTitle}
        onChangeText={setDeckTitle}
        maxLength={MAX_DECK_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={chooseNewDeck}
      />
      <Button label={t('import.deck.useNewDeck')} icon="add" onPress={chooseNewDeck} />
      {decks.length > 0 && (
        <>
          <SectionHeader title={t('import.deck.yourDecks')} />
          <RowGroup isRaised>
            {decks.map((deck) => (
              <Row
                key={deck.id}
                title={deck.title}
                subtitle={t('common.cardCount', { count: deck.cardCount })}
                leading={<IconTile icon={deck.icon} color={deckColors[deck.color]} />}
                isSelected={deck.id === choice.deckId}
                hasChevron={false}
                onPress={() => onChange({ deckId: deck.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function DeckPicker({ choice, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deck = useOwnDecks().find(({ id }) => id === choice.deckId);
  const title = deck?.title ?? (choice.deckTitle || t('import.deck.newDeck'));

  return (
    <>
      <PressableScale
        accessibilityLabel={`${t('import.deck.addTo')} ${title}`}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        <Text color={colors.textSecondary}>{t('import.deck.addTo')}</Text>
        <Text
          variant="bodyStrong"
          color={deck && deckColors[deck.color]}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="chevronDown" />
      </PressableScale>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('import.deck.sheetTitle')}
      >
        <DeckOptions
          choice={choice}
          onChange={(nextChoice) => {
            setIsOpen(false);
            onChange(nextChoice);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
});
