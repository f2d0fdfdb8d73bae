import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Inline} from './Inline';

export interface Figure {
  value: string;
  label: string;
}

/** Large numbers side by side, each over its label. They wrap when they must. */
export function Figures({figures}: {figures: Figure[]}) {
  return (
    <Inline wrap style={styles.figures}>
      {figures.map(({value, label}) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-start'},
  figure: {flexGrow: 1, alignItems: 'center'},
});
