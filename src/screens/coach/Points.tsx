import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {space} from '../../theme';

/** A bulleted list. */
export function Points({items}: {items: string[]}) {
  return (
    <View role="list" style={styles.list}>
      {items.map(item => (
        <View key={item} role="listitem" style={styles.point}>
          <AppText aria-hidden color="navy">
            •
          </AppText>
          <AppText fill>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.s},
  point: {flexDirection: 'row', gap: space.s},
});
