import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { ListCell } from './ListCell';
import { Spinner } from './Spinner';
import { useQuickStart } from './useQuickStart';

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

export function List<Item>({
  pages,
  contentContainerStyle,
  ListFooterComponent: footer,
  ...rest
}: Props<Item>): ReactNode {
  const quickStart = useQuickStart();
  // The footer waits for the rows to be painted, if there are any.
  const showsFooter = !!quickStart.drawDistance || !rest.data?.length;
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
      maintainVisibleContentPosition={staysAtTop}
      onEndReachedThreshold={1.5}
      onEndReached={() => pages?.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
      ListFooterComponent={showsFooter ? (footer ?? spinner) : null}
      {...rest}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  footer: { padding: space.md },
});
