import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../../views';

/** The library's view predates Fabric, so screens sit over it, not inside it. */
export function Gradient({style, children, ...gradient}: GradientProps) {
  return (
    <View style={[styles.clip, style]}>
      <LinearGradient {...gradient} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
