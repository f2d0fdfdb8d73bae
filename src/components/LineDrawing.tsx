import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Drawing} from '../tasks/recording/types';
import {colors} from '../theme';

/** Decoration only: the words beside it carry the meaning. */
export function LineDrawing({drawing, size}: {drawing: Drawing; size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={drawing.viewBox}>
        <Path
          d={drawing.path}
          fill="none"
          stroke={colors.navy}
          strokeWidth={drawing.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
