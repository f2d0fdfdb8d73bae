import {createContext, type PropsWithChildren} from 'react';
import type {Device, RecordingDevice} from '../device/Device';
import {useProvided} from './useProvided';

const DeviceContext = createContext<Device | null>(null);

/** The watch provides only this one. */
export const RecordingDeviceContext = createContext<RecordingDevice | null>(
  null,
);

export function DeviceProvider({
  device,
  children,
}: PropsWithChildren<{device: Device}>) {
  return (
    <DeviceContext value={device}>
      <RecordingDeviceContext value={device}>{children}</RecordingDeviceContext>
    </DeviceContext>
  );
}

export const useDevice = () => useProvided(DeviceContext);

/** For code that runs on both the phone and the watch. */
export const useRecordingDevice = () => useProvided(RecordingDeviceContext);
