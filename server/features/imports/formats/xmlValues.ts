import {momentOfWallTime} from '@stridekin/core/timeZone';
import {damaged} from '../Refusal';

const STANDARD_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const LOOSE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)([.,]\d+)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

/** Apps that format by the phone's language write a decimal comma. */
export function readNumber(text = ''): number | undefined {
  const value = Number(text) || Number(text.replace(',', '.'));
  return text !== '' && Number.isFinite(value) ? value : undefined;
}

export type ReadTime = (text: string) => number;

/**
 * Reads one file's times. Those with no offset are in `timeZone`, all with the
 * offset of the first, so that a clock change does not tear the workout apart.
 */
export function timeReader(timeZone: string): ReadTime {
  let shiftMs: number | undefined;
  return text => {
    if (text === '' || STANDARD_TIME.test(text)) {
      return Date.parse(text);
    }
    const [, date, time, fraction = '', zone] = LOOSE_TIME.exec(text) ?? [];
    const wallMs = Date.parse(`${date}T${time}Z`);
    if (Number.isNaN(wallMs)) {
      throw damaged(
        `has the time "${text.slice(0, 40)}", which is not written like 2026-05-17T07:30:00Z`,
      );
    }
    const fractionMs = Math.floor((readNumber(fraction) ?? 0) * 1000);
    if (zone) {
      return wallMs + fractionMs - offsetMs(zone);
    }
    shiftMs ??= momentOfWallTime(`${date}T${time}`, timeZone) - wallMs;
    return wallMs + fractionMs + shiftMs;
  };
}

function offsetMs(zone: string): number {
  if (!/^[+-]/.test(zone)) {
    return 0;
  }
  const minutes = zone.length > 3 ? zone.slice(-2) : '00';
  return -Date.parse(`1970-01-01T00:00${zone.slice(0, 3)}:${minutes}`);
}
