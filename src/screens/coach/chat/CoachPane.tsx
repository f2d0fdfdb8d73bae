import {StyleSheet, View} from 'react-native';
import {useCoachUsage} from '../../../api/coach';
import {AppText} from '../../../components/AppText';
import {space} from '../../../theme';
import {AskBar} from './AskBar';
import {ClosedNotice} from './ClosedNotice';
import {Messages} from './Messages';

export function CoachPane() {
  const usage = useCoachUsage();
  const isClosed = usage && (!usage.isAvailable || usage.remaining === 0);
  return (
    <View style={styles.pane}>
      <AppText variant="caption" center style={styles.caveat}>
        Fitness guidance, not medical advice.
      </AppText>
      <Messages notice={isClosed ? <ClosedNotice {...usage} /> : null} />
      <AskBar usage={usage} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, gap: space.xs},
  caveat: {paddingHorizontal: space.s},
});
