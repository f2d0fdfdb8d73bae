export const GPS_ACTIVITIES = ['run', 'walk', 'cycle', 'trek'] as const;
export type GpsActivity = (typeof GPS_ACTIVITIES)[number];

export const ACTIVITIES = [
  ...GPS_ACTIVITIES,
  'treadmill',
  'strength',
  'yoga',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const ACTIVITY_NAMES: Record<Activity, string> = {
  run: 'Run',
  walk: 'Walk',
  cycle: 'Cycle',
  trek: 'Trek',
  treadmill: 'Treadmill',
  strength: 'Strength',
  yoga: 'Yoga',
};

export function usesGps(activity: Activity): activity is GpsActivity {
  return GPS_ACTIVITIES.some(gpsActivity => gpsActivity === activity);
}

export function coversDistance(activity: Activity): boolean {
  return usesGps(activity) || activity === 'treadmill';
}
