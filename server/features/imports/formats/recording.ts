/** What a device noted at one moment. Readers pass values on unjudged. */
export interface Sample {
  t: number;
  lat?: number;
  lon?: number;
  altM?: number;
  accuracyM?: number;
  hr?: number;
  /** The device's running totals. */
  distanceM?: number;
  movingS?: number;
}

/** With every field in place, since objects of one shape are much faster. */
export function blankSample(t = NaN): Sample {
  return {
    t,
    lat: undefined,
    lon: undefined,
    altM: undefined,
    accuracyM: undefined,
    hr: undefined,
    distanceM: undefined,
    movingS: undefined,
  };
}

/** What a device says of the whole workout. */
export interface StatedTotals {
  elapsedS?: number;
  /** Elapsed time less the pauses. */
  timerS?: number;
  distanceM?: number;
  ascentM?: number;
  avgHr?: number;
  maxHr?: number;
}

/** One sport's part of a file, in the same shape for every format. */
export interface Recording {
  /** The sport in the file's own words, if it names one. */
  sport?: string;
  /** True when `sport` is from the format's own list, not free text. */
  isListedSport?: boolean;
  /** Names that may give the sport away, such as the watch's profile. */
  hints: string[];
  title?: string;
  notes?: string;
  effort?: number;
  startAt?: number;
  timeZone?: string;
  utcOffsetMs?: number;
  /** True for our own export, whose type, pauses and moving time are settled. */
  isOwnExport?: boolean;
  totals: StatedTotals;
  /** The file marks a pause between two stretches. */
  stretches: Sample[][];
}

/** What the table in a ZIP says of one of its files. */
export type Caption = Pick<Recording, 'title' | 'sport' | 'notes'>;

export function withCaption(recording: Recording, caption: Caption): Recording {
  return {
    ...recording,
    title: caption.title || recording.title,
    notes: caption.notes || recording.notes,
    sport: recording.sport || caption.sport,
    hints: [caption.sport ?? '', ...recording.hints],
  };
}

export function hasPosition<Point extends Sample>(
  sample: Point,
): sample is Point & {lat: number; lon: number} {
  return sample.lat !== undefined && sample.lon !== undefined;
}
