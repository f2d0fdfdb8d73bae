import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../contexts/DeviceContext';
import {ground} from '../theme';

/** The gradient under every screen, with content clear of notch and keyboard. */
export function Ground({children}: PropsWithChildren) {
  const {Gradient} = useDevice().views;
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Gradient {...ground} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, {paddingTop: top, paddingBottom: bottom}]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
