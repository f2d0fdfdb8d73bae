import {buffer} from 'node:stream/consumers';
import {isoAt} from '@stridekin/core/clock';
import {
  FitBaseType,
  FitEncoder,
  getFitSportId,
  getFitSubSportId,
} from 'fit-file-parser';
import {ZipFile} from 'yazl';
import {element, generateRun} from '../../../dev/watchPlatform/runFile';

export {toTcx} from '../../../dev/watchPlatform/runFile';

export const START = Date.parse('2027-02-27T07:00:00Z');

/** 5 km in 25 minutes, unless told otherwise. */
export const run = (options = {}) => generateRun({startAt: START, ...options});

export const without = (samples, ...fields) =>
  samples.map(sample => ({
    ...sample,
    ...Object.fromEntries(fields.map(field => [field, undefined])),
  }));

export const later = (samples, seconds) =>
  samples.map(sample => ({...sample, t: sample.t + seconds * 1000}));

/** The two halves of a run, with a rest between them. */
export function withRest(samples, seconds) {
  const half = Math.floor(samples.length / 2);
  return [samples.slice(0, half + 1), later(samples.slice(half), seconds)];
}

export function gpxTrack(segments, {name = '', type = ''} = {}) {
  const point = ({t, lat, lon, altM, hr}) =>
    `<trkpt lat="${lat}" lon="${lon}">` +
    element('ele', altM) +
    element('time', t && isoAt(t)) +
    element('extensions', element('ns3:hr', hr)) +
    '</trkpt>';
  const body = segments.map(each =>
    element('trkseg', each.map(point).join('\n')),
  );
  return `<trk>${element('name', name)}${element('type', type)}${body.join('')}</trk>`;
}

export const gpxDocument = body =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${body}\n</gpx>`;

export const toGpx = (segments, options?) =>
  gpxDocument(gpxTrack(segments, options));

const {Enum, Uint8, Uint16, Uint32, Sint32} = FitBaseType;
const SIZES = {[Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4};
const MESSAGES = {fileId: 0, session: 18, record: 20, event: 21, activity: 34};
const FILE_KINDS = {activity: 4, course: 6, monitoring: 32};
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

const fitTime = t => FitEncoder.toFitTimestamp(new Date(t));

export function toFit(
  samples,
  {sessions = [], pauses = [], utcOffsetH = 0, kind = 'activity'} = {},
) {
  const encoder = new FitEncoder();
  const write = (message, fields) =>
    encoder.writeMessage(
      MESSAGES[message],
      fields
        .filter(([, , value]) => Number.isFinite(value))
        .map(([number, baseType, value]) => ({
          number,
          baseType,
          size: SIZES[baseType],
          value: Math.round(value),
        })),
    );
  const timerEvent = (t, type) =>
    write('event', [
      [253, Uint32, fitTime(t)],
      [0, Enum, 0],
      [1, Enum, {start: 0, stop: 4}[type]],
    ]);

  write('fileId', [[0, Enum, FILE_KINDS[kind]]]);
  for (const [from, to] of pauses) {
    timerEvent(from, 'stop');
    timerEvent(to, 'start');
  }
  for (const {t, lat, lon, altM, hr, distanceM} of samples) {
    write('record', [
      [253, Uint32, fitTime(t)],
      [0, Sint32, lat * SEMICIRCLES_PER_DEGREE],
      [1, Sint32, lon * SEMICIRCLES_PER_DEGREE],
      [2, Uint16, (altM + 500) * 5],
      [3, Uint8, hr],
      [5, Uint32, distanceM * 100],
    ]);
  }
  for (const session of sessions) {
    write('session', [
      [2, Uint32, fitTime(session.startAt ?? START)],
      [5, Enum, getFitSportId(session.sport ?? 'running')],
      [6, Enum, getFitSubSportId(session.subSport ?? 'generic')],
      [7, Uint32, (session.elapsedS ?? session.timerS) * 1000],
      [8, Uint32, session.timerS * 1000],
      [9, Uint32, session.distanceM * 100],
      [16, Uint8, session.avgHr],
      [22, Uint16, session.ascentM],
    ]);
  }
  write('activity', [
    [253, Uint32, fitTime(START)],
    [5, Uint32, fitTime(START) + utcOffsetH * 3600],
  ]);
  return Buffer.from(encoder.close());
}

export function toZip(files) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addBuffer(Buffer.from(content), name);
  }
  zip.end();
  return buffer(zip.outputStream);
}
