import {useNavigation} from '@react-navigation/native';
import {SOS_HOLD_MS} from '@stridekin/core/circle/limits';
import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import {useEffect, useState} from 'react';
import {Easing, StyleSheet, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {AppText} from '../../../components/AppText';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useSession} from '../../../contexts/SessionContext';
import {colors, radius} from '../../../theme';
import {onAssistedPress} from './onAssistedPress';

const LARGE = {size: 156, width: 8, gap: 6};
const COMPACT = {size: 72, width: 5, gap: 2};
/** A shaking hand must not break the hold. */
const WOBBLE_PT = 80;
const REWIND_MS = 150;

export function SosButton({large = false}: {large?: boolean}) {
  const navigation = useNavigation();
  const {sos} = useCircleTasks();
  const {location, device} = useSession();
  const {confirm} = useDialogs();
  const [isHeld, setIsHeld] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  // These seconds are the receiver's chance to find a fix before the SOS leaves.
  const isAboutToSend = isHeld || isAsking;
  useEffect(() => {
    if (isAboutToSend) {
      return location.watch(() => {});
    }
  }, [isAboutToSend, location]);

  function send() {
    const id = sos.raise();
    device.vibration.buzz(2);
    navigation.navigate('Sos', {id});
  }

  async function askThenSend() {
    setIsAsking(true);
    const question = {
      title: 'Send an SOS to your circle?',
      message: NO_EMERGENCY_SERVICES,
      confirmLabel: 'Send SOS',
      destructive: true,
    };
    if (await confirm(question)) {
      send();
    }
    setIsAsking(false);
  }

  const hold = useLongPressGesture({
    minDuration: SOS_HOLD_MS,
    maxDistance: WOBBLE_PT,
    shouldCancelWhenOutside: false,
    onBegin: () => setIsHeld(true),
    onActivate() {
      send();
      setIsHeld(false);
    },
    onFinalize: () => setIsHeld(false),
  });

  const {size, width, gap} = large ? LARGE : COMPACT;
  const discSize = size - 2 * (width + gap);
  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label="SOS, hold for 3 seconds"
        accessibilityHint="Or activate it once and confirm."
        {...onAssistedPress(askThenSend)}
        style={styles.target}>
        <AnimatedCircularProgress
          size={size}
          width={width}
          fill={isHeld ? 100 : 0}
          duration={isHeld ? SOS_HOLD_MS : REWIND_MS}
          easing={Easing.linear}
          rotation={0}
          lineCap="round"
          tintColor={colors.red}
          backgroundColor={colors.track}>
          {() => (
            <View
              style={[
                styles.disc,
                {width: discSize, height: discSize},
                isHeld && styles.held,
              ]}>
              <AppText
                variant="strong"
                color="white"
                allowFontScaling={false}
                style={large && styles.largeLetters}>
                SOS
              </AppText>
              {large && (
                <AppText variant="small" color="white" allowFontScaling={false}>
                  {isHeld ? 'Keep holding' : 'Hold for 3 seconds'}
                </AppText>
              )}
            </View>
          )}
        </AnimatedCircularProgress>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {borderRadius: radius.round},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.red,
  },
  held: {backgroundColor: colors.darkRed},
  largeLetters: {fontSize: 36},
});
