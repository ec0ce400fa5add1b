import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { useBottomPadding } from './useBottomPadding';

interface Props<T> extends FlatListProps<T> {
  /** The height of a button that floats over the end of the list. */
  overlayHeight?: number;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards that fills a `ScreenFrame`. */
export function ScreenList<T>({ overlayHeight = 0, ...listProps }: Props<T>): ReactNode {
  const paddingBottom = useBottomPadding() + overlayHeight;
  return (
    <FlatList
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  separator: { height: SPACING.md },
});
