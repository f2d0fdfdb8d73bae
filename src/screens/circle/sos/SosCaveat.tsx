import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Inline} from '../../../components/Inline';
import {Dialler} from './Dialler';

/** Goes wherever an `SosButton` does. */
export function SosCaveat() {
  return (
    <Inline style={styles.caveat}>
      <View style={styles.words}>
        <AppText variant="small">Hold SOS to alert your circle.</AppText>
        <AppText variant="small" color="text" style={styles.warning}>
          {NO_EMERGENCY_SERVICES}
        </AppText>
      </View>
      <Dialler kind="disc" />
    </Inline>
  );
}

const styles = StyleSheet.create({
  caveat: {flexShrink: 1, justifyContent: 'center'},
  words: {flexShrink: 1},
  warning: {fontWeight: '700'},
});
