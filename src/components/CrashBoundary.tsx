import {Component, type ComponentType, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CrashReports} from '../device/info';
import {Failure} from '../tasks/Failure';
import {EmptyState, type EmptyStateProps} from './EmptyState';

interface CrashBoundaryProps extends PropsWithChildren {
  crashReports: CrashReports;
  /** Leads away from what broke, before it is drawn again. */
  onRecover?(): void;
  /** Draws the apology where a phone's would not fit. */
  Apology?: ComponentType<EmptyStateProps>;
}

const SURPRISE =
  'Your workouts are safe, and so is anything that has not synced yet.';

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  {message: string | null}
> {
  state = {message: null};

  static getDerivedStateFromError(error: unknown) {
    return {message: error instanceof Failure ? error.message : SURPRISE};
  }

  componentDidCatch(error: unknown) {
    this.props.crashReports.record(error);
  }

  private recover = () => {
    this.props.onRecover?.();
    this.setState({message: null});
  };

  render() {
    if (this.state.message === null) {
      return this.props.children;
    }
    const {Apology = EmptyState} = this.props;
    return (
      <View style={styles.page}>
        <Apology
          icon="exclamation-triangle"
          title="Something went wrong"
          message={this.state.message}
          action={{label: 'Try again', onPress: this.recover}}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center'},
});
