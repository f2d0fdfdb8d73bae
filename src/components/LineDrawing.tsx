import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {Drawing} from '../tasks/recording/types';
import {colors} from '../theme';

/** Decoration only: the words beside it carry the meaning. */
export function LineDrawing({drawing, size}: {drawing: Drawing; size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={drawing.viewBox}>
        <G
          fill="none"
          strokeWidth={drawing.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round">
          {!!drawing.backPath && (
            <Path d={drawing.backPath} stroke={colors.sky} />
          )}
          <Path d={drawing.path} stroke={colors.navy} />
        </G>
      </Svg>
    </View>
  );
}
