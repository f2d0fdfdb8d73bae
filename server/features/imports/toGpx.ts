import type {Workout} from '@stridekin/core/api/workouts';
import {isoAt} from '@stridekin/core/clock';
import {positionOf} from '@stridekin/core/track/points';
import type {Route, RoutePoint} from '@stridekin/core/track/types';
import type {Activity} from '@stridekin/core/workout/activity';
import escapeMarkup from 'escape-html';

/** The words of Garmin Connect's exports, which other platforms read. */
const GPX_TYPES: Record<Activity, string> = {
  run: 'running',
  walk: 'walking',
  cycle: 'cycling',
  trek: 'hiking',
  treadmill: 'treadmill_running',
  strength: 'strength_training',
  yoga: 'yoga',
};

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Stridekin"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
  xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"
  xmlns:sk="urn:stridekin:gpx:1">`;

const NOT_ALLOWED_IN_XML =
  /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function text(name: string, value: string): string {
  const content = escapeMarkup(value.replace(NOT_ALLOWED_IN_XML, ''));
  return parent(name, content);
}

function figure(name: string, value: number | null): string {
  return parent(name, `${value ?? ''}`);
}

/** An element with nothing in it is left out. */
function parent(name: string, ...children: string[]): string {
  const content = children.join('');
  return content && `<${name}>${content}</${name}>`;
}

function measurements(point: RoutePoint): string {
  return [
    parent('gpxtpx:TrackPointExtension', figure('gpxtpx:hr', point.hr)),
    figure('gpxdata:distance', point.distanceM),
    figure('sk:moving', point.movingS),
  ].join('');
}

function trackPoint(point: RoutePoint): string {
  return [
    `<trkpt lat="${point.lat}" lon="${point.lon}">`,
    figure('ele', point.altM),
    parent('time', isoAt(point.t)),
    parent('extensions', measurements(point)),
    '</trkpt>\n',
  ].join('');
}

/** A GPX track point must have a position, so these go into an extension. */
function unplacedPoint(point: RoutePoint): string {
  const time = parent('sk:time', isoAt(point.t));
  const height = figure('sk:ele', point.altM);
  return `${parent('sk:sample', height, time, measurements(point))}\n`;
}

function segment(stretch: RoutePoint[]): string {
  const placed = stretch.filter(positionOf);
  const unplaced = stretch.filter(point => !positionOf(point));
  return parent(
    'trkseg',
    '\n',
    placed.map(trackPoint).join(''),
    parent('extensions', unplaced.map(unplacedPoint).join('')),
  );
}

function summary(workout: Workout): string {
  return parent(
    'sk:stridekin',
    text('sk:start', workout.startAt),
    text('sk:timeZone', workout.timeZone),
    figure('sk:elapsed', workout.durationS),
    figure('sk:moving', workout.movingS),
    figure('sk:distance', workout.distanceM),
    figure('sk:ascent', workout.elevGainM),
    figure('sk:avgHr', workout.avgHr),
    figure('sk:maxHr', workout.maxHr),
    figure('sk:effort', workout.effort),
  );
}

/** GPX 1.1, with a segment for each stretch between pauses. */
export function toGpx(workout: Workout, route: Route): string {
  const track = [
    text('name', workout.title),
    text('desc', workout.notes),
    text('type', GPX_TYPES[workout.type]),
    parent('extensions', summary(workout)),
    ...route.map(segment),
  ];
  return [
    OPENING,
    parent('metadata', text('time', workout.startAt)),
    parent('trk', track.filter(Boolean).join('\n')),
    '</gpx>\n',
  ].join('\n');
}
