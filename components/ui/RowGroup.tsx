import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { colors, radii, spacing } from '@/constants/theme';

interface StyleProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: StyleProps): ReactElement {
  return <PaperDivider bold style={style} />;
}

interface RowGroupProps extends StyleProps {
  /** Lightens the panel, for use inside a sheet. */
  isRaised?: boolean;
  children: ReactNode;
}

/** A panel that draws a divider between its children. */
export function RowGroup({ isRaised = false, style, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, isRaised && styles.raised, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
  return (
    <View style={[styles.item, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.panel, backgroundColor: colors.surface, overflow: 'hidden' },
  raised: { backgroundColor: colors.surfaceRaised },
  divider: { marginHorizontal: spacing.lg },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
});
