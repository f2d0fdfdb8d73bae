import type {SignalQuality} from '@stridekin/core/track/signal';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../components/Inline';
import {MapCard} from '../../components/map/MapCard';
import {Pill} from '../../components/Pill';
import type {MapProps} from '../../device/views';
import {space} from '../../theme';
import {SIGNAL_WORDS} from './readings';

interface SignalMapProps extends MapProps, PropsWithChildren {
  signal: SignalQuality | null;
}

/** A map in the page's spare height, with the signal and other pills on it. */
export function SignalMap({signal, children, ...map}: SignalMapProps) {
  const isUsable = signal === 'good' || signal === 'fair';
  return (
    <View style={styles.frame}>
      <MapCard {...map} style={StyleSheet.absoluteFill} />
      <Inline aria-live="polite" style={styles.pills}>
        {signal && (
          <Pill
            icon="satellite-dish"
            label={SIGNAL_WORDS[signal]}
            color={isUsable ? 'paleGreen' : 'paleAmber'}
          />
        )}
        {children}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 110},
  pills: {position: 'absolute', top: space.s, left: space.s},
});
