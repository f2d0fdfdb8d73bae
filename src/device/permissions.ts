export type PermissionName =
  'location' | 'backgroundLocation' | 'notifications' | 'heartRate';

export type PermissionState =
  | 'granted'
  /** Location only: allowed, but too coarse to measure a route. */
  | 'approximate'
  /** Not granted, and the system will still show its question. */
  | 'askable'
  /** Refused. From here on only the system's settings may change it. */
  | 'denied';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the system's question where it can. A "no" gives `denied`. */
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
