import type {ReactNode} from 'react';
import {CircularProgress} from 'react-native-circular-progress';
import {colors, type ColorName} from '../theme';

interface RingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function Ring({
  share,
  size,
  thickness = Math.max(6, size / 16),
  color = 'navy',
  children,
}: RingProps) {
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={share * 100}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.track}>
      {() => children}
    </CircularProgress>
  );
}
