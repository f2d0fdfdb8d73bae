export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_UNIT: Record<Units, number> = {km: 1000, mi: 1609.344};
const METRES_PER_FOOT = 0.3048;

export const UNIT_NAMES = {
  km: {one: 'kilometre', many: 'kilometres', speed: 'km/h', height: 'm'},
  mi: {one: 'mile', many: 'miles', speed: 'mph', height: 'ft'},
} as const;

/** Stands where a pace cannot be given yet. */
export const NO_PACE = '–:––';
const SLOWEST_SHOWN_PACE_S = 100 * 60;

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function toUnits(metres: number, units: Units): number {
  return metres / METRES_PER_UNIT[units];
}

export function toMetres(distance: number, units: Units): number {
  return distance * METRES_PER_UNIT[units];
}

export function toHeightUnits(metres: number, units: Units): number {
  return units === 'km' ? metres : metres / METRES_PER_FOOT;
}

/** "3.11", for where the unit is shown apart. */
export function distanceFigure(metres: number, units: Units, decimals = 2) {
  return toUnits(metres, units).toFixed(decimals);
}

/** "3.11 mi". */
export function formatDistance(metres: number, units: Units, decimals = 2) {
  return `${distanceFigure(metres, units, decimals)} ${units}`;
}

/** "120 m" or "394 ft". */
export function formatHeight(metres: number, units: Units): string {
  const height = Math.round(toHeightUnits(metres, units));
  return `${height} ${UNIT_NAMES[units].height}`;
}

/** "24:06" or "1:02:03". */
export function formatStopwatch(seconds: number): string {
  const whole = Math.round(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const rest = twoDigits(whole % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${rest}`
    : `${minutes}:${rest}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  if (hours === 0) {
    return `${whole} min`;
  }
  return whole % 60 === 0 ? `${hours} h` : `${hours} h ${whole % 60} min`;
}

/** "8:03", from a speed in metres a second. */
export function paceFigure(speedMps: number | null, units: Units): string {
  const seconds = Math.round(METRES_PER_UNIT[units] / (speedMps ?? 0));
  if (!(seconds > 0 && seconds < SLOWEST_SHOWN_PACE_S)) {
    return NO_PACE;
  }
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** "8:03 /mi". */
export function formatPace(speedMps: number | null, units: Units): string {
  return `${paceFigure(speedMps, units)} /${units}`;
}

/** "24.3", in kilometres or miles an hour. */
export function speedFigure(speedMps: number | null, units: Units): string {
  return toUnits((speedMps ?? 0) * 3600, units).toFixed(1);
}

/** "24.3 km/h". */
export function formatSpeed(speedMps: number | null, units: Units): string {
  return `${speedFigure(speedMps, units)} ${UNIT_NAMES[units].speed}`;
}
