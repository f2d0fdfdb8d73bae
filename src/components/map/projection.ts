import type {LatLon} from '@stridekin/core/track/types';

export interface Box {
  width: number;
  height: number;
  padding: number;
}

export type Projection = (position: LatLon) => {x: number; y: number};

// About 200 m, so that the first steps of a workout do not fill the map.
const SMALLEST_SPAN_DEG = 0.002;

function extentOf(values: number[]) {
  const low = values.reduce((a, b) => Math.min(a, b), Infinity);
  const high = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return {
    middle: (low + high) / 2,
    span: Math.max(high - low, SMALLEST_SPAN_DEG),
  };
}

/** Fits the positions into the box, north up and true to shape. */
export function fitInto(box: Box, positions: LatLon[]): Projection {
  const origin = positions[0] ?? {lat: 0, lon: 0};
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  // Measured from the first point, a route across the date line stays whole.
  const eastOf = ({lon}: LatLon) =>
    (((lon - origin.lon + 540) % 360) - 180) * squeeze;
  const east = extentOf(positions.map(eastOf));
  const north = extentOf(positions.map(position => position.lat));
  const scale = Math.min(
    (box.width - 2 * box.padding) / east.span,
    (box.height - 2 * box.padding) / north.span,
  );
  return position => ({
    x: box.width / 2 + (eastOf(position) - east.middle) * scale,
    y: box.height / 2 - (position.lat - north.middle) * scale,
  });
}

/** SVG path data with a separate stroke for each line. */
export function pathOf(lines: LatLon[][], project: Projection): string {
  const stepTo = (position: LatLon, index: number) => {
    const {x, y} = project(position);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map(line => line.map(stepTo).join('')).join('');
}
