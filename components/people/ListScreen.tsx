import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui';

/** A pushed screen whose content is a `RowList`, which pads its own end. */
export function ListScreen(props: ComponentProps<typeof Screen>): ReactElement {
  return <Screen navigation="back" isScrollable={false} contentStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
