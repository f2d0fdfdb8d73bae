export interface DeviceInfo {
  appVersion: string;
  /** The model, such as "Pixel 8". */
  name: string;
  /** Tells this device's recordings from another's. */
  id: string;
  timeZone(): string;
}

export interface CrashReports {
  /** Sends the error's kind and stack, never location or health data. */
  record(error: unknown): void;
}
