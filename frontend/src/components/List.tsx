import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { space } from '../theme/scales';
import { Spinner } from './Spinner';

/** A browser reports a row's size late. If the list has shrunk meanwhile, FlashList's old handler would throw. */
function ListCell({ onLayout, ...view }: ViewProps): ReactNode {
  return <View {...view} onLayout={useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event))} />;
}

export interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> extends FlashListProps<Item> {
  /** An infinite query, asked for more as the end comes near. */
  pages?: Pages;
  ref?: Ref<FlashListRef<Item>>;
}

const staysAtTop = { disabled: true };

/** In points: enough that a quick scroll on a slow phone meets no gap. */
const DRAW_AHEAD = 600;

// Left to itself, it draws and measures two rows at a time until the view is full.
const allAtOnce = { initialDrawBatchSize: 12 };

/** Draws the rows in view before any beyond. */
export function List<Item>({
  pages,
  contentContainerStyle,
  ListFooterComponent: footer,
  ...rest
}: Props<Item>): ReactNode {
  const drawDistance = useDeferredValue(DRAW_AHEAD, 0);
  // Rows that were measured later would push a row that it starts at out of place.
  const quickStart = rest.initialScrollIndex === undefined && { drawDistance, overrideProps: allAtOnce };
  const spinner = pages?.isFetchingNextPage ? (
    <View style={styles.footer}>
      <Spinner />
    </View>
  ) : null;
  return (
    <FlashList
      {...quickStart}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // Android gives selectable text the focus, and would scroll after its row when that is recycled.
      scrollsChildToFocus={false}
      maintainVisibleContentPosition={staysAtTop}
      onEndReachedThreshold={1.5}
      onEndReached={() => pages?.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
      ListFooterComponent={footer ?? spinner}
      {...rest}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  footer: { padding: space.md },
});
