import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Paged} from '../api/usePagedQuery';
import {space} from '../theme';
import {Banner} from './Banner';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {NotLoaded, Spinner} from './Loaded';
import {usePullToRefresh} from './usePullToRefresh';

interface PagedListProps<Item> {
  list: Paged<Item>;
  renderRow(item: Item, index: number): ReactElement | null;
  empty?: EmptyStateProps;
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
}

function More({error, loadMore}: Paged<unknown>) {
  if (!error) {
    return <Spinner />;
  }
  const action = {label: 'Load more', onPress: loadMore};
  return <Banner message={error.message} action={action} />;
}

/** A virtualised list with all its states. It goes in a `<Screen fixed>`. */
export function PagedList<Item extends {id: string}>({
  list,
  renderRow,
  empty,
  header,
}: PagedListProps<Item>) {
  return (
    <FlatList
      data={list.data}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => renderRow(item, index)}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        list.data ? empty && <EmptyState {...empty} /> : <NotLoaded {...list} />
      }
      ListFooterComponent={list.hasMore ? <More {...list} /> : null}
      onEndReached={list.hasMore ? list.loadMore : undefined}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(list.refresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  rows: {padding: space.l, paddingTop: space.xs, gap: space.s},
  header: {gap: space.m},
});
