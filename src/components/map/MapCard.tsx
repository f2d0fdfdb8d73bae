import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import type {MapProps} from '../../device/views';
import {cardSurface, radius} from '../../theme';

/** The platform's map in a card. `style` gives it a height or a flex share. */
export function MapCard({
  style,
  ...map
}: MapProps & {style: StyleProp<ViewStyle>}) {
  const {Map} = useDevice().views;
  return (
    <View style={[cardSurface, style]}>
      <View style={styles.clip}>
        <Map {...map} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {flex: 1, overflow: 'hidden', borderRadius: radius.card},
});
