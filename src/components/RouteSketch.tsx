import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {MapProps} from '../device/views';
import {useSize} from '../hooks/useSize';
import {colors, space} from '../theme';
import {MapPin, PIN_SIZE} from './map/MapPin';
import {fitInto, pathOf} from './map/projection';

const GRID_STEP = 36;

function gridPath(width: number, height: number): string {
  let path = '';
  for (let at = GRID_STEP; at < Math.max(width, height); at += GRID_STEP) {
    path += `M${at} 0V${height}M0 ${at}H${width}`;
  }
  return path;
}

/** The route on squared paper, where there is no map to draw it on. */
export function RouteSketch({lines, markers, label}: MapProps) {
  const {width, height, onLayout} = useSize();
  const box = {width, height, padding: space.xl};
  const project = fitInto(box, [...lines.flat(), ...markers]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={styles.paper}>
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <Path d={gridPath(width, height)} stroke={colors.mapGrid} />
            <Path
              testID="route-line"
              d={pathOf(lines, project)}
              fill="none"
              stroke={colors.navy}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {markers.map((marker, index) => {
            const {x, y} = project(marker);
            return (
              <View key={index} style={[styles.marker, {left: x, top: y}]}>
                <MapPin {...marker} />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {flex: 1, backgroundColor: colors.row},
  marker: {position: 'absolute', margin: -PIN_SIZE / 2},
});
