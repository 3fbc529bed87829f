import { DECK_COLORS, DECK_ICONS, type DeckColor, type DeckIcon } from '@riffle/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';
import { colors, deckColors, radii, sizes, spacing } from '@/constants/theme';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function SwatchGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {children}
      </View>
    </View>
  );
}

export function DeckColorPicker({ value, onChange }: PickerProps<DeckColor>): ReactElement {
  const { t } = useTranslation();
  return (
    <SwatchGroup label={t('library.details.color')}>
      {DECK_COLORS.map((color) => (
        <PressableScale
          key={color}
          accessibilityRole="radio"
          accessibilityLabel={t(`library.details.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, styles.round, { backgroundColor: deckColors[color] }]}>
            {color === value && <Icon name="check" color={colors.onPrimary} />}
          </View>
        </PressableScale>
      ))}
    </SwatchGroup>
  );
}

export function DeckIconPicker({
  value,
  color,
  onChange,
}: PickerProps<DeckIcon> & { color: DeckColor }): ReactElement {
  const { t } = useTranslation();
  return (
    <SwatchGroup label={t('library.details.icon')}>
      {DECK_ICONS.map((icon) => (
        <PressableScale
          key={icon}
          accessibilityRole="radio"
          accessibilityLabel={t(`library.details.icons.${icon}`)}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={styles.cell}
        >
          <View style={[styles.swatch, icon === value && { backgroundColor: deckColors[color] }]}>
            <Icon name={icon} color={icon === value ? colors.onPrimary : colors.textSecondary} />
          </View>
        </PressableScale>
      ))}
    </SwatchGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: {
    width: '16.66%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.overlay,
  },
  round: { borderRadius: radii.pill },
});
