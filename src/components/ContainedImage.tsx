import {Image, StyleSheet} from 'react-native';
import type {ServerImageProps} from '../device/views';

type ContainedImageProps = Pick<ServerImageProps, 'url' | 'label'> &
  Partial<ServerImageProps>;

/** A picture that fills its parent, uncropped. */
export function ContainedImage({
  url,
  headers,
  label,
  onError,
}: ContainedImageProps) {
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri: url, headers}}
      resizeMode="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
