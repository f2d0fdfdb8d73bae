import {StyleSheet, View} from 'react-native';
import type {Figure} from '../../../components/Figures';
import {Inline} from '../../../components/Inline';
import {cardSurface, space} from '../../../theme';
import {FaceText} from './FaceText';

/** A card of figures, for the widest part of the circle. */
export function FaceFigures({figures}: {figures: Figure[]}) {
  return (
    <Inline gap="xs" style={styles.card}>
      {figures.map(({value, label}) => (
        <View key={label} accessible style={styles.figure}>
          <FaceText kind="figure">{value}</FaceText>
          <FaceText>{label}</FaceText>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    alignSelf: 'stretch',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  figure: {flexGrow: 1, alignItems: 'center'},
});
