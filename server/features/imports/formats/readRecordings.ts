import {gunzipSync} from 'node:zlib';
import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {decodeBuffer} from 'encoding-sniffer';
import {MEGABYTE} from '../../../http/files';
import {
  cutShort,
  damaged,
  notAWorkout,
  tooLarge,
  unknownFormat,
} from '../Refusal';
import {readFit} from './fit';
import {isFit} from './FitFile';
import {Gpx} from './gpx';
import type {Recording} from './recording';
import {Tcx} from './tcx';
import {readXml} from './xml';
import {timeReader} from './xmlValues';

/** The file itself, or what it holds if it is gzipped. */
export function unpack(bytes: Buffer): Buffer {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) {
    return bytes;
  }
  try {
    return gunzipSync(bytes, {
      maxOutputLength: IMPORT_LIMITS.fileMb * MEGABYTE,
    });
  } catch (error) {
    switch ((error as NodeJS.ErrnoException).code) {
      case 'ERR_BUFFER_TOO_LARGE':
        throw tooLarge('The unpacked file', IMPORT_LIMITS.fileMb);
      case 'Z_BUF_ERROR':
        throw cutShort();
      default:
        throw damaged('is damaged and cannot be unpacked');
    }
  }
}

/** Goes by content, since names are lost and changed on a file's way here. */
export function readRecordings(bytes: Buffer, timeZone: string): Recording[] {
  if (bytes.length === 0) {
    throw notAWorkout('The file is empty. Export it again.');
  }
  if (isFit(bytes)) {
    return readFit(bytes);
  }
  return readXml(decodeBuffer(bytes, {defaultEncoding: 'utf-8'}), root => {
    switch (root) {
      case 'gpx':
        return new Gpx(timeReader(timeZone));
      case 'trainingcenterdatabase':
        return new Tcx(timeReader(timeZone));
      default:
        throw unknownFormat();
    }
  });
}
