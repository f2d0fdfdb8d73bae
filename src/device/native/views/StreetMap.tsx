import {boundsOf} from '@stridekin/core/track/geo';
import type {LatLon} from '@stridekin/core/track/types';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, Polyline, type Region} from 'react-native-maps';
import {IconButton} from '../../../components/IconButton';
import {MapPin} from '../../../components/map/MapPin';
import {RouteSketch} from '../../../components/RouteSketch';
import {colors, space} from '../../../theme';
import type {MapProps} from '../../views';

const ROOM_AROUND = 1.3;
// About 300 m, so that the first steps of a workout do not fill the map.
const SMALLEST_SPAN_DEG = 0.003;
const CENTRE = {x: 0.5, y: 0.5};

const coordinateOf = ({lat, lon}: LatLon) => ({latitude: lat, longitude: lon});

function regionAround(places: LatLon[]): Region | null {
  const bounds = boundsOf(places);
  return (
    bounds && {
      ...coordinateOf(bounds.centre),
      latitudeDelta: Math.max(bounds.latSpan * ROOM_AROUND, SMALLEST_SPAN_DEG),
      longitudeDelta: Math.max(bounds.lonSpan * ROOM_AROUND, SMALLEST_SPAN_DEG),
    }
  );
}

/** Follows the route until the athlete moves the map, then offers the way back. */
export function StreetMap(props: MapProps) {
  const {lines, markers, label, interactive = false} = props;
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const region = useMemo(
    () => regionAround([...lines.flat(), ...markers]),
    [lines, markers],
  );

  useEffect(() => {
    if (region && isReady && isFollowing) {
      map.current?.animateToRegion(region);
    }
  }, [region, isReady, isFollowing]);

  if (!region) {
    return <RouteSketch {...props} />;
  }
  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={label}
        pointerEvents={interactive ? 'auto' : 'box-only'}
        style={styles.fill}>
        <MapView
          ref={map}
          initialRegion={region}
          onMapReady={() => setIsReady(true)}
          onPanDrag={() => setIsFollowing(false)}
          onRegionChangeStart={(_, {isGesture}) =>
            isGesture && setIsFollowing(false)
          }
          userInterfaceStyle="light"
          pitchEnabled={false}
          rotateEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          style={styles.fill}>
          {lines.map((line, index) => (
            <Polyline
              key={index}
              coordinates={line.map(coordinateOf)}
              strokeColor={colors.navy}
              strokeWidth={4}
              lineCap="round"
              lineJoin="round"
            />
          ))}
          {markers.map((marker, index) => (
            <Marker
              key={`${marker.kind}-${index}`}
              coordinate={coordinateOf(marker)}
              anchor={CENTRE}>
              <View collapsable={false}>
                <MapPin {...marker} />
              </View>
            </Marker>
          ))}
        </MapView>
      </View>
      {!isFollowing && (
        <View style={styles.recentre}>
          <IconButton
            icon="crosshairs"
            label="Centre the map"
            disc="white"
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  recentre: {position: 'absolute', top: space.s, right: space.s},
});
