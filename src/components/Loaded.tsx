import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Loadable} from '../api/snapshots';
import {colors, space} from '../theme';
import {EmptyState} from './EmptyState';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.navy}
      style={styles.spinner}
    />
  );
}

/** What stands in a read's place while it loads, or when it has failed. */
export function NotLoaded({error, refresh}: Omit<Loadable<unknown>, 'data'>) {
  if (!error) {
    return <Spinner />;
  }
  const isOffline = error.status === 0;
  return (
    <EmptyState
      icon={isOffline ? 'wifi' : 'exclamation-circle'}
      title={isOffline ? 'No connection' : 'This could not be opened'}
      message={error.message}
      action={{label: 'Try again', onPress: refresh}}
    />
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({query, children}: LoadedProps<Data>) {
  return query.data === undefined ? (
    <NotLoaded {...query} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({
  spinner: {padding: space.xxl},
});
