import {createContext, type PropsWithChildren} from 'react';
import type {WatchDevice} from '../device/WatchDevice';
import {RecordingDeviceContext} from './DeviceContext';
import {useProvided} from './useProvided';

const WatchDeviceContext = createContext<WatchDevice | null>(null);

export function WatchDeviceProvider({
  device,
  children,
}: PropsWithChildren<{device: WatchDevice}>) {
  return (
    <WatchDeviceContext value={device}>
      <RecordingDeviceContext value={device}>{children}</RecordingDeviceContext>
    </WatchDeviceContext>
  );
}

export const useWatchDevice = () => useProvided(WatchDeviceContext);
