import {isoAt} from '@stridekin/core/clock';
import {moveBy} from '@stridekin/core/track/geo';

const PARK = {lat: 52.4736, lon: 13.4018};
const LOOP_RADIUS_M = 900;

export interface WatchSample {
  t: number;
  lat?: number;
  lon?: number;
  altM?: number;
  hr?: number;
  distanceM?: number;
}

/** A steady run around a park, with a heart rate that climbs from 120 to 170. */
export function generateRun({
  startAt = 0,
  seconds = 1500,
  distanceM = 5000,
  everyS = 5,
}): WatchSample[] {
  return Array.from({length: seconds / everyS + 1}, (_, index) => {
    const share = (index * everyS) / seconds;
    const angle = (share * distanceM) / LOOP_RADIUS_M;
    return {
      t: startAt + index * everyS * 1000,
      ...moveBy(PARK, {
        east: LOOP_RADIUS_M * Math.cos(angle),
        north: LOOP_RADIUS_M * Math.sin(angle),
      }),
      altM: 60 - 15 * Math.cos(angle),
      hr: Math.round(120 + 50 * Math.sqrt(share)),
      distanceM: share * distanceM,
    };
  });
}

export const element = (name: string, content: string | number = '') =>
  content === '' ? '' : `<${name}>${content}</${name}>`;

function trackpoint({t, lat, lon, altM, hr, distanceM}: WatchSample) {
  const parts = [
    element('Time', isoAt(t)),
    element(
      'Position',
      element('LatitudeDegrees', lat) + element('LongitudeDegrees', lon),
    ),
    element('AltitudeMeters', altM),
    element('DistanceMeters', distanceM),
    element('HeartRateBpm', element('Value', hr)),
  ];
  return element('Trackpoint', parts.join(''));
}

interface TcxOptions {
  sport?: string;
  startAt?: number;
  timerS?: number;
  distanceM?: number;
  notes?: string;
}

/** One lap, with a track for each stretch between pauses. */
export function toTcx(tracks: WatchSample[][], options: TcxOptions = {}) {
  const {sport = 'Running', startAt = tracks[0]?.[0]?.t ?? 0} = options;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${sport}"><Id>${isoAt(startAt)}</Id>
<Lap StartTime="${isoAt(startAt)}">
${element('TotalTimeSeconds', options.timerS)}
${element('DistanceMeters', options.distanceM)}
${tracks.map(track => element('Track', track.map(trackpoint).join('\n'))).join('')}
</Lap>${element('Notes', options.notes)}</Activity></Activities>
</TrainingCenterDatabase>`;
}
