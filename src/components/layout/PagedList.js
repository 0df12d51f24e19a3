import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import LoadErrorMessage from '../feedback/LoadErrorMessage';
import QueryContent from '../feedback/QueryContent';
import RefreshErrorNotice from '../feedback/RefreshErrorNotice';
import { Column, SkeletonCards, StateMessage } from '../ui';
import useContentInsets from './useContentInsets';
import useRefreshControl from './useRefreshControl';

// New items are inserted at the top, and must come into view instead of staying above it.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

const ItemSeparator = () => <View style={styles.separator} />;

const NextPageStatus = ({ query }) =>
  query.hasNextPage && (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <LoadErrorMessage error={query.error} onRetry={query.fetchNextPage} />
      ) : (
        <SkeletonCards count={1} />
      )}
    </View>
  );

/**
 * The list of a usePagedQuery `query`, with its loading, empty and error states, pull to refresh
 * and paging. `emptyMessage` holds StateMessage props. `items` replaces the query's items, for
 * example to add section titles. `readOnlyLabel` names a list that has no controls, and lets a
 * keyboard focus and scroll it. Other props go to FlashList.
 */
const PagedList = ({
  ref,
  query,
  items = query.data?.items,
  header,
  emptyMessage,
  readOnlyLabel,
  ...listProps
}) => {
  const isFocused = useIsFocused();
  const insets = useContentInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  const loadNextPage = async () => {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <>
          {header && (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          )}
          {items?.length > 0 && (
            <RefreshErrorNotice query={query} style={styles.header} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <StateMessage {...emptyMessage} />}
        </QueryContent>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={isFocused && query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingHorizontal: insets.horizontal,
        paddingBottom: insets.bottom,
      }}
      {...(readOnlyLabel && {
        role: 'group',
        'aria-label': readOnlyLabel,
        tabIndex: 0,
      })}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});

export default PagedList;
