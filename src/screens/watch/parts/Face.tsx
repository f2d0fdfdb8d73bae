import {useEffect, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useWatchDevice} from '../../../contexts/WatchDeviceContext';
import {space} from '../../../theme';

interface FaceProps extends PropsWithChildren {
  onBack?(): void;
}

/** One screen of the watch: a centred column that scrolls if text outgrows it. */
export function Face({onBack, children}: FaceProps) {
  const device = useWatchDevice();
  useEffect(() => onBack && device.onBackButton(onBack), [device, onBack]);

  return (
    <ScrollView contentContainerStyle={styles.face}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    padding: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
