import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PageRange } from '@/lib/page-range';

interface Props {
  /** An empty field is 0. */
  range: PageRange;
  onChange: (range: PageRange) => void;
}

export function PageRangeFields({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {(['firstPage', 'lastPage'] as const).map((field) => (
        <View key={field} style={styles.field}>
          <TextField
            label={t(`import.pdf.${field}`)}
            value={range[field] ? String(range[field]) : ''}
            onChangeText={(text) =>
              onChange({ ...range, [field]: Number(text.replace(/\D/g, '')) })
            }
            inputMode="numeric"
            maxLength={5}
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
