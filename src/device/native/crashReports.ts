import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReports} from '../info';

const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** A message or an attached request may quote a position or a heart rate. */
function kindAndStackOf(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const report = new Error(error.name);
  report.stack = [error.name, ...frames].join('\n');
  return report;
}

/** Sends nothing in a debug build, or in one made without Firebase's files. */
export function createCrashReports(): CrashReports {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return {record: error => console.warn(error)};
  }

  const record = (error: unknown) =>
    recordError(crashlytics, kindAndStackOf(error));

  // The handler that Crashlytics has just installed sends the whole message,
  // and ends the app whether or not the error is fatal.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportAndCrash(kindAndStackOf(error), true) : record(error),
  );

  return {record};
}
