import {Image, StyleSheet} from 'react-native';
import type {ServerImageProps} from '../../views';

export function ServerImage({
  url,
  headers,
  label,
  ...events
}: ServerImageProps) {
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      // Android sends a source's headers only when it comes in a list.
      source={[{uri: url, headers}]}
      resizeMode="contain"
      {...events}
      style={StyleSheet.absoluteFill}
    />
  );
}
