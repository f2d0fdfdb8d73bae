import {Image, StyleSheet} from 'react-native';

/** A picture on this device that fills its parent, uncropped. */
export function ContainedImage({url, label}: {url: string; label: string}) {
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri: url}}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
