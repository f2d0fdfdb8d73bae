import {clamp} from '../../numbers';
import {FadingMean} from '../FadingMean';
import {lengthOf, offsetBetween} from '../geo';
import {secondsBetween} from '../points';
import {roughnessM, type Reading} from '../roughness';
import type {Fix} from '../types';

/** A poor signal is assumed until the fixes show otherwise. */
const FIRST_GUESS_M = {near: 1.2, far: 1.56};

/** This much zigzag for each second between fixes is the athlete's own. */
const WEAVING_M = 0.2;
const FAR_WEAVING_M = 0.3;

/** Far roughness takes every third fix. */
const FAR_STEP = 3;
const FAR_FIXES = 3 * FAR_STEP + 1;

/** Between sparser fixes, bends would be taken for noise. */
const LONGEST_SPACING_S = {jitter: 6, drift: 1.5};

/** In fixes: what the first guess is worth, and how many are remembered. */
const QUICKLY = {guessWorth: 3, remembered: 60};
const SLOWLY = {guessWorth: 200, remembered: 900};

/** Standard deviations on each axis. */
export interface Noise {
  /** Of the zigzag from one second to the next. */
  jitterM: number;
  /** Of the same without the athlete's own weaving. */
  errorM: number;
  /** Of what the error that stays from fix to fix gains in a second. */
  driftM: number;
}

/** Along the way, late and repeated fixes look like noise yet add no distance. */
function sideways(fixes: Fix[]): Reading[] {
  const places = fixes.map(fix => ({
    t: fix.t,
    offset: offsetBetween(fixes[0] ?? fix, fix),
  }));
  const travel = places[places.length - 1]?.offset;
  const ahead = travel && lengthOf(travel) > 0 ? travel : {east: 0, north: 1};
  return places.map(({t, offset: {east, north}}) => ({
    t,
    metres: (east * ahead.north - north * ahead.east) / lengthOf(ahead),
  }));
}

function spacingOf(fixes: Fix[], last: Fix): number {
  return secondsBetween(fixes[0] ?? last, last) / (fixes.length - 1);
}

/**
 * Measures the signal's noise from the fixes, whatever accuracy they claim.
 * White noise makes near and far fixes equally rough, while drift grows with
 * the time between them. The amount of noise is followed quickly, and the mix
 * of the two, which takes more fixes to tell, slowly.
 */
export class NoiseMeter {
  private readonly recent: Fix[] = [];
  private readonly rough = new FadingMean(FIRST_GUESS_M.near, QUICKLY);
  private readonly spacingS = new FadingMean(1, {...QUICKLY, guessWorth: 1});
  private readonly near = new FadingMean(FIRST_GUESS_M.near, SLOWLY);
  private readonly far = new FadingMean(FIRST_GUESS_M.far, SLOWLY);

  get noise(): Noise {
    const roughM = this.rough.value;
    const spacingS = this.spacingS.value;
    const weavingM = Math.min(roughM / spacingS, WEAVING_M);
    const jitterM = Math.max(weavingM, roughM - weavingM * (spacingS - 1));
    const errorM = Math.sqrt(jitterM ** 2 - weavingM ** 2);
    return {jitterM, errorM, driftM: errorM * this.driftPerError()};
  }

  /** Fixes must come in strict time order. */
  add(fix: Fix) {
    const {recent} = this;
    recent.push(fix);
    recent.splice(0, recent.length - FAR_FIXES);
    const near = recent.slice(-4);
    if (near.length < 4) {
      return;
    }
    const spacingS = Math.max(1, spacingOf(near, fix));
    const countedS = Math.min(spacingS, LONGEST_SPACING_S.jitter);
    const usualM = this.rough.value;
    const nearM = roughnessM(sideways(near), usualM);
    this.rough.add((nearM * countedS) / spacingS);
    this.spacingS.add(countedS);

    const isDense = spacingOf(recent, fix) < LONGEST_SPACING_S.drift;
    if (isDense && recent.length === FAR_FIXES) {
      const far = recent.filter((_, at) => at % FAR_STEP === 0);
      this.near.add(nearM);
      this.far.add(roughnessM(sideways(far), usualM));
    }
  }

  /** Over steps of n seconds, drift adds 0.3 n driftM² to the roughness squared. */
  private driftPerError(): number {
    const growth =
      (this.far.value ** 2 - FAR_WEAVING_M ** 2) / this.near.value ** 2;
    return Math.sqrt(clamp((growth - 1) / (FAR_STEP - 1), 0, 1) / 0.3);
  }
}
