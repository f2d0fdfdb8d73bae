import {useEffect, useState} from 'react';
import {useRecordingDevice} from '../contexts/DeviceContext';

/** The value, once it has stayed the same for that long. */
export function useSettled<Value>(value: Value, delayMs: number): Value {
  const {clock} = useRecordingDevice();
  const [settled, setSettled] = useState(value);
  useEffect(
    () => clock.after(delayMs, () => setSettled(value)),
    [clock, delayMs, value],
  );
  return settled;
}
