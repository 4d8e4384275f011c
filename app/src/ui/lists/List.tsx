import { FlashList, type FlashListProps } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import type { LoadingList } from '../../data/reads';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Column, Divider } from '../layout';
import { NotLoaded } from '../Loaded';
import { OfflineBar } from '../OfflineBar';
import { common } from '../strings';
import { useScrolling } from '../useScrolling';

interface Props<Item> {
  from: LoadingList<Item>;
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** A search or filter is on, so an empty list means no match and not no records. */
  isFiltered?: boolean;
  /** Stays in place above the list: its search and filters. */
  controls?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** For rows that are typed in, which a plain scroll view leaves under the keyboard. */
  scrollView?: FlashListProps<Item>['renderScrollComponent'];
}

const noMatch = { glyph: SearchX, title: common.noResults, hint: common.noResultsHint };

/** A virtualised, paged list with its loading, empty, offline and error states. */
export function List<Item extends { id: string }>({
  from,
  renderItem,
  empty,
  isFiltered,
  controls,
  header,
  scrollView,
}: Props<Item>): ReactNode {
  const { refreshControl, paddingBottom } = useScrolling();
  const { data, error, loadMore } = from;

  return (
    <Column fills>
      <OfflineBar />
      {controls}
      <FlashList
        data={data ?? []}
        keyExtractor={(item) => item.id}
        // As a separator, a row's new line is too small a change for FlashList to make room for.
        renderItem={({ item }) => (
          <>
            {renderItem(item)}
            <Divider />
          </>
        )}
        renderScrollComponent={scrollView}
        ListHeaderComponent={header}
        ListEmptyComponent={
          data ? <EmptyState {...(isFiltered ? noMatch : empty)} /> : <NotLoaded error={error} />
        }
        ListFooterComponent={loadMore && <NotLoaded error={error} />}
        onEndReached={loadMore}
        // New records arrive at the top, where the reader should see them.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
    </Column>
  );
}
