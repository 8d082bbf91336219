import { ActivityIndicator, FlatList } from 'react-native';

import { Column } from './Layout';
import { CONTENT_STYLE, ScreenFrame, useRefreshControl } from './Screen';
import { QueryView } from './States';
import { useTheme } from '../../context/ThemeContext';

/**
 * A virtualized list of a paged `query`, with every state. `items` replaces the query's data where
 * the screen adds or groups rows. `listHeader` scrolls with the list. Items need an `id`.
 */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  listHeader,
  emptyState,
  ...listProps
}) {
  const { colors } = useTheme();
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={listHeader ? <Column>{listHeader}</Column> : null}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.brand} /> : null
      }
      onEndReached={loadNextPage}
      refreshControl={useRefreshControl(query)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}

/** A ScreenFrame around a PagedList. */
export function ListScreen({
  items,
  renderItem,
  listHeader,
  emptyState,
  listProps,
  ...frameProps
}) {
  return (
    <ScreenFrame {...frameProps}>
      <PagedList
        query={frameProps.query}
        {...{ items, renderItem, listHeader, emptyState }}
        {...listProps}
      />
    </ScreenFrame>
  );
}
