import type {LocalDate} from '@stridekin/core/calendar';
import {MINUTE_MS} from '@stridekin/core/clock';
import {localDateAt} from '@stridekin/core/timeZone';
import {useCallback, useEffect, useState} from 'react';
import {useRecordingDevice} from '../contexts/DeviceContext';
import {useOnForeground} from './useOnForeground';

function usePolled<Value>(read: () => Value, intervalMs: number): Value {
  const {clock} = useRecordingDevice();
  const [value, setValue] = useState(read);
  const update = useCallback(() => setValue(read()), [read]);
  useEffect(() => clock.every(intervalMs, update), [clock, intervalMs, update]);
  useOnForeground(update);
  return value;
}

/** The time, renewed at this interval. */
export function useNow(intervalMs = MINUTE_MS): number {
  return usePolled(useRecordingDevice().clock.now, intervalMs);
}

/** Today's date where the device is. It turns over at midnight. */
export function useToday(): LocalDate {
  const {clock, info} = useRecordingDevice();
  const readToday = useCallback(
    () => localDateAt(clock.now(), info.timeZone()),
    [clock, info],
  );
  return usePolled(readToday, MINUTE_MS);
}
