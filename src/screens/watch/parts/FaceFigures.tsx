import {StyleSheet, View} from 'react-native';
import type {Figure} from '../../../components/Figures';
import {cardSurface, radius, space} from '../../../theme';
import {FaceText} from './FaceText';

/** A card of figures, for the widest part of the circle. */
export function FaceFigures({figures}: {figures: Figure[]}) {
  return (
    <View style={styles.card}>
      {figures.map(({value, label}) => (
        <View key={label} accessible style={styles.figure}>
          <FaceText kind="figure">{value}</FaceText>
          <FaceText>{label}</FaceText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    borderRadius: radius.input,
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  figure: {flexGrow: 1, alignItems: 'center'},
});
