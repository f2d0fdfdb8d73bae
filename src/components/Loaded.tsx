import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Loadable} from '../api/snapshots';
import {colors, space} from '../theme';
import {Banner} from './Banner';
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

interface NotLoadedProps extends Omit<Loadable<unknown>, 'data'> {
  /** Its name, if it is one part of a screen whose rest still works. */
  part?: string;
}

/** What stands in a read's place while it loads, or when it has failed. */
export function NotLoaded({error, refresh, part}: NotLoadedProps) {
  const navigation = useNavigation();
  if (!error) {
    return <Spinner />;
  }
  const isOffline = error.status === 0;
  const failure = {
    icon: isOffline ? 'wifi' : 'exclamation-circle',
    message: error.message,
    action: {label: 'Try again', onPress: refresh},
  } as const;
  if (part) {
    return <Banner {...failure} title={`${part} could not be loaded`} />;
  }
  if (error.status === 404 && navigation.canGoBack()) {
    return (
      <EmptyState
        icon="search"
        title="No longer here"
        message={`${error.message} It may have been removed.`}
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    );
  }
  const title = isOffline ? 'No connection' : 'This could not be opened';
  return <EmptyState {...failure} title={title} />;
}

interface LoadedProps<Data> extends Pick<NotLoadedProps, 'part'> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({query, part, children}: LoadedProps<Data>) {
  return query.data === undefined ? (
    <NotLoaded {...query} part={part} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({
  spinner: {padding: space.xxl},
});
