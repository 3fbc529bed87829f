import { MAX_MESSAGE_LENGTH } from '@riffle/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { useDraft } from '@/hooks/chat/useDraft';
import type { MessageContent } from '@/hooks/chat/useOutbox';

import { DeckPickerSheet } from './DeckPickerSheet';

interface Props {
  conversationId: string;
  onSend: (content: MessageContent) => void;
}

const MAX_INPUT_HEIGHT = 132;

export function Composer({ conversationId, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(conversationId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const text = draft.trim();

  function sendDraft(): void {
    onSend({ kind: 'text', text });
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      <IconButton
        icon="cards"
        accessibilityLabel={t('chat.composer.shareDeck')}
        onPress={() => setIsPickerVisible(true)}
      />
      <TextInput
        accessibilityLabel={t('chat.composer.placeholder')}
        placeholder={t('chat.composer.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.info}
        keyboardAppearance="dark"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft}
        onChangeText={setDraft}
        style={styles.input}
      />
      <IconButton
        icon="arrowUp"
        variant="primary"
        accessibilityLabel={t('chat.composer.send')}
        isDisabled={text === ''}
        onPress={sendDraft}
      />
      <DeckPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(deckId) => onSend({ kind: 'deckShare', deckId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  input: {
    ...typography.option,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 9,
    paddingBottom: 9,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
