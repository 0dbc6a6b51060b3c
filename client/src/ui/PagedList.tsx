import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { List } from './List';
import { Failure } from './Loaded';
import { Column } from './layout';
import { useColumnStyle } from './Screen';
import { Rule } from './Sheet';
import { Skeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

type Paged<T> = {
  items: T[] | undefined;
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  moreError: unknown;
  loadMore(): void;
  refresh(): Promise<void>;
};

type Props<T> = {
  /** What `usePagedQuery` returns. */
  query: Paged<T>;
  row: (item: T) => ReactNode;
  rowHeight: number;
  /** Rows are drawn again when this changes. */
  extraData?: unknown;
  /** Shown in every state, since it may hold what is on the device. */
  header?: ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  separator?: () => ReactElement;
  /** Gets the ids of the rows that are on screen, whenever those change. */
  onInView?: (ids: string[]) => void;
};

const inView = { viewAreaCoveragePercentThreshold: 25 };

/** A list that loads as it scrolls, with its loading, failed and empty states. It fills a `layout="fill"` screen. */
export function PagedList<T extends { id: string }>(props: Props<T>) {
  const { query, row, rowHeight, extraData, header, empty, skeleton = <Skeleton />, separator = Rule } = props;
  const { t } = useLingui();
  const column = useColumnStyle();
  const { items, error, hasMore, isLoadingMore, moreError, loadMore, refresh } = query;
  const refreshControl = usePullToRefresh(refresh);

  if (!items?.length) {
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, { flexGrow: 1 }]}
      >
        {header}
        {items ? empty : error ? <Failure error={error} onRetry={refresh} /> : skeleton}
      </ScrollView>
    );
  }

  // A spinner costs work on every frame, even far off screen.
  const more = moreError ? (
    <Button label={t`Load more`} variant="tonal" onPress={loadMore} />
  ) : (
    isLoadingMore && <Spinner />
  );
  return (
    <List
      data={items}
      extraData={extraData}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View key={item.id}>{row(item)}</View>}
      estimatedItemSize={rowHeight}
      ItemSeparatorComponent={separator}
      ListHeaderComponent={header}
      ListFooterComponent={hasMore ? <Column padded>{more}</Column> : null}
      onEndReached={hasMore && !moreError ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      viewabilityConfig={props.onInView && inView}
      onViewableItemsChanged={
        props.onInView && (({ viewableItems }) => props.onInView?.(viewableItems.map(({ key }) => key)))
      }
      refreshControl={refreshControl}
    />
  );
}
