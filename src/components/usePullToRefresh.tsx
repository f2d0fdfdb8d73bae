import {RefreshControl} from 'react-native';
import {useAction} from '../hooks/useAction';
import {colors} from '../theme';

/** The `refreshControl` of a scrolling view. */
export function usePullToRefresh(refresh?: () => unknown) {
  const {run, isBusy} = useAction(async () => refresh?.());
  return (
    refresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={run}
        tintColor={colors.navy}
        colors={[colors.navy]}
      />
    )
  );
}
