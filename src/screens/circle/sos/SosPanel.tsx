import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';
import {SosButton} from './SosButton';
import {SosCaveat} from './SosCaveat';

const ROOM_FOR_LARGE_PT = 660;

/** Never scrolls away, so a short screen gets the small button. */
export function SosPanel({screenHeight}: {screenHeight: number}) {
  const large = screenHeight >= ROOM_FOR_LARGE_PT;
  return (
    <View style={[styles.panel, !large && styles.sideBySide]}>
      <SosButton large={large} />
      <SosCaveat />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', justifyContent: 'center', gap: space.s},
  sideBySide: {flexDirection: 'row'},
});
