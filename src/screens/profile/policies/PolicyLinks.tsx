import {useNavigation} from '@react-navigation/native';
import {POLICIES} from '@stridekin/core/policies/policies';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {TOUCH_SIZE} from '../../../theme';

const LINKED = ['terms', 'privacy'] as const;

export function PolicyLinks() {
  const {navigate} = useNavigation();
  return (
    <Inline gap="xl" style={styles.links}>
      {LINKED.map(name => (
        <Tappable
          key={name}
          onPress={() => navigate('Policy', {name})}
          style={styles.link}>
          <AppText variant="label" color="navy" style={styles.label}>
            {POLICIES[name].title}
          </AppText>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  links: {justifyContent: 'center'},
  link: {minHeight: TOUCH_SIZE, justifyContent: 'center'},
  label: {textDecorationLine: 'underline'},
});
