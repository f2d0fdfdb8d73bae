import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg from 'react-native-svg';
import {useDevice} from '../../../contexts/DeviceContext';
import {CARD_HEIGHTS_PX, CARD_WIDTH_PX} from '../design';
import {useCanvas} from './canvas';

const MARGIN_PX = 72;
// Story apps lay their own controls over the top and bottom of a tall picture.
const TALL_MARGIN_PX = 220;

export const INNER_WIDTH_PX = CARD_WIDTH_PX - 2 * MARGIN_PX;

interface StackProps extends ViewProps {
  gap?: number;
  pad?: number;
  row?: boolean;
  fill?: boolean;
  center?: boolean;
}

/** A column or row, spaced in pixels of the saved image. */
export function Strip({
  gap = 0,
  pad = 0,
  row,
  fill,
  center,
  style,
  ...props
}: StackProps) {
  const {px} = useCanvas();
  return (
    <View
      {...props}
      style={[
        {gap: px(gap), padding: px(pad)},
        row && styles.row,
        fill && styles.fill,
        center && styles.center,
        style,
      ]}
    />
  );
}

/** The part of the card that is safe to write on. */
export function Page({children}: PropsWithChildren) {
  const {px, isTall} = useCanvas();
  const paddingVertical = px(isTall ? TALL_MARGIN_PX : MARGIN_PX);
  return (
    <Strip
      fill
      gap={isTall ? 56 : 28}
      pad={MARGIN_PX}
      style={{paddingVertical}}>
      {children}
    </Strip>
  );
}

/** Colours from top to bottom, behind everything. */
export function Wash({colors}: {colors: string[]}) {
  const {Gradient} = useDevice().views;
  return (
    <Gradient
      colors={colors}
      start={{x: 0, y: 0}}
      end={{x: 0, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A drawing behind the page. Its origin is the card's bottom left corner. */
export function Scenery({children}: PropsWithChildren) {
  const {px, isTall} = useCanvas();
  const height = CARD_HEIGHTS_PX[isTall ? 'tall' : 'square'];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={px(CARD_WIDTH_PX)}
        height={px(height)}
        viewBox={`0 ${-height} ${CARD_WIDTH_PX} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
});
