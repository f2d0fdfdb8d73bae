import {useNavigation} from '@react-navigation/native';
import {tipOfTheDay} from '@stridekin/core/tips/choose';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {rowSurface, space, TOUCH_SIZE} from '../../../theme';
import {useCircumstances} from './useCircumstances';

/** The tip of the day, which leads to its reasons and to the other tips. */
export function TipRow() {
  const {navigate} = useNavigation();
  const circumstances = useCircumstances();
  const tip = circumstances && tipOfTheDay(circumstances);
  if (!tip) {
    return null;
  }
  return (
    <Tappable
      aria-label={`Tip: ${tip.title}.`}
      onPress={() =>
        navigate('Tabs', {screen: 'Training', params: {section: 'tips'}})
      }
      style={styles.row}>
      <Icon name="lightbulb" />
      <AppText variant="caption" color="text" fill>
        {tip.title}.
      </AppText>
      <Icon name="chevron-right" size={12} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...rowSurface,
    minHeight: TOUCH_SIZE,
    padding: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
});
