import type {LatLon} from '@stridekin/core/track/types';

const CENTRE = {lat: 52.5145, lon: 13.3501};
const METRES_PER_DEGREE = 111_195;
const CORNERS = 1440;

interface Corner {
  east: number;
  north: number;
  altM: number;
}

function cornerAt(turn: number): Corner {
  const angle = 2 * Math.PI * turn;
  const reach = 1 + 0.16 * Math.sin(3 * angle) + 0.07 * Math.cos(5 * angle);
  return {
    east: -1.7 * reach * Math.cos(angle),
    north: reach * Math.sin(angle),
    altM: 45 - 12 * Math.cos(angle) + 5 * Math.sin(3 * angle),
  };
}

/** A winding loop with a hill: gives the place that many metres along it. */
export function parkLoop(lengthM: number) {
  const lengths = [0];
  let total = 0;
  for (let index = 1; index <= CORNERS; index++) {
    const from = cornerAt((index - 1) / CORNERS);
    const to = cornerAt(index / CORNERS);
    total += Math.hypot(to.east - from.east, to.north - from.north);
    lengths.push(total);
  }
  const degrees = lengthM / total / METRES_PER_DEGREE;
  const squeeze = Math.cos((CENTRE.lat * Math.PI) / 180);

  return (distanceM: number): LatLon & {altM: number} => {
    const along = ((distanceM / lengthM) % 1) * total;
    const next = lengths.findIndex(length => length > along);
    const [before = 0, after = total] = lengths.slice(next - 1, next + 1);
    const turn = (next - 1 + (along - before) / (after - before)) / CORNERS;
    const {east, north, altM} = cornerAt(turn);
    return {
      lat: CENTRE.lat + north * degrees,
      lon: CENTRE.lon + (east * degrees) / squeeze,
      altM,
    };
  };
}
