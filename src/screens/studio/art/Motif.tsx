import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {fitInto, pathOf} from '../../../components/map/projection';
import {useSize} from '../../../hooks/useSize';
import {colors, type ColorName} from '../../../theme';
import {useCanvas} from './canvas';

// Widths are multiples of the line's own.
const GLOW = [
  {width: 5, opacity: 0.06},
  {width: 3.4, opacity: 0.09},
  {width: 2, opacity: 0.18},
];
const LINE = {width: 1, opacity: 1};

// Radii are shares of the room, and sweeps of a whole turn.
const ARCS = [
  {radius: 0.94, sweep: 0.72, turn: -90, opacity: 1},
  {radius: 0.8, sweep: 0.55, turn: 20, opacity: 0.5},
  {radius: 0.66, sweep: 0.62, turn: 170, opacity: 0.25},
];

interface MotifProps {
  color: ColorName;
  /** The line's width, in pixels of the saved image. */
  weight?: number;
  glows?: boolean;
}

type DrawingProps = Required<MotifProps> & {width: number; height: number};

function RouteLines({width, height, color, weight, glows}: DrawingProps) {
  const {lines, px} = useCanvas();
  const strokes = glows ? [...GLOW, LINE] : [LINE];
  const padding = px(weight * (glows ? 2.5 : 1));
  const path = pathOf(lines, fitInto({width, height, padding}, lines.flat()));
  return (
    <Svg width={width} height={height}>
      {strokes.map(stroke => (
        <Path
          key={stroke.width}
          testID="card-route"
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeOpacity={stroke.opacity}
          strokeWidth={px(weight * stroke.width)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

function Emblem({width, height, color, weight}: DrawingProps) {
  const {type, px} = useCanvas();
  const room = Math.min(width, height) / 2;
  return (
    <>
      <Svg width={width} height={height}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          {ARCS.map(({radius, sweep, turn, opacity}) => {
            const around = 2 * Math.PI * radius * room;
            return (
              <Circle
                key={radius}
                r={radius * room}
                transform={`rotate(${turn})`}
                fill="none"
                stroke={colors[color]}
                strokeOpacity={opacity}
                strokeWidth={Math.min(px(weight), room / 12)}
                strokeDasharray={[around * sweep, around]}
                strokeLinecap="round"
              />
            );
          })}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <Icon name={ACTIVITY_ICONS[type]} size={room * 0.66} color={color} />
      </View>
    </>
  );
}

/** Takes the room that is left: the route, or else the activity's emblem. */
export function Motif({color, weight = 12, glows = false}: MotifProps) {
  const {onLayout, ...size} = useSize();
  const Drawing = useCanvas().lines.length > 0 ? RouteLines : Emblem;
  return (
    <View onLayout={onLayout} style={styles.room}>
      {size.height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Drawing {...size} color={color} weight={weight} glows={glows} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, alignSelf: 'stretch'},
  middle: {alignItems: 'center', justifyContent: 'center'},
});
