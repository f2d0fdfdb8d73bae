import {StyleSheet} from 'react-native';
import {Pill} from '../../../components/Pill';
import {Tappable} from '../../../components/Tappable';
import {TOUCH_SIZE} from '../../../theme';
import {useOpenCircle} from '../useOpenCircle';
import {useSharing} from './useSharing';

/** "Live · 2" for the recorder's header. It leads to the switch. */
export function LivePill() {
  const {shareId, memberCount, audience} = useSharing();
  const openCircle = useOpenCircle();
  if (!shareId) {
    return null;
  }
  const label = memberCount === undefined ? 'Live' : `Live · ${memberCount}`;
  return (
    <Tappable
      aria-label={`${label}, sharing with ${audience}`}
      onPress={() => openCircle('members')}
      style={styles.target}>
      <Pill icon="broadcast-tower" color="white" label={label} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_SIZE, justifyContent: 'center'},
});
