// A needless referral costs a moment and a missed one far more. There are
// endless ways to describe a feeling and few innocent reasons to bring up the
// chest or heart, so those are referred unless the message explains them.
import {statementsIn, type Says} from './statements';

const isAlarming = (says: Says) =>
  says('atRest', 'littleEffort', 'sudden', 'unusual', 'lasting', 'lingering');

const complains = (says: Says) =>
  says('pain', 'ache', 'grip', 'numbness', 'oddness', 'spreading');

/** The gym or a bad pillow explains an ache, but not one that effort brings on. */
const hasLocalCause = (says: Says) =>
  says('localCause') &&
  !says('numbness', 'spreading', 'sudden') &&
  !(says('onEffort') && complains(says));

const onlyAsks = (says: Says) =>
  says('technique') &&
  !complains(says) &&
  !says('sensation', 'soreness', 'uneven', 'fast');

function chest(says: Says): boolean {
  if (says('heartTrouble') || (says('heart') && says('pain', 'ache', 'grip'))) {
    return true;
  }
  if (says('chest')) {
    const isMuscular =
      hasLocalCause(says) &&
      !complains(says) &&
      (says('soreness') || !says('sensation'));
    return !isMuscular && !onlyAsks(says);
  }
  const isFelt =
    (says('jawOrLeftArm', 'upperBody') && complains(says)) ||
    (says('jawOrLeftArm') && says('soreness', 'struggle'));
  return isFelt && !hasLocalCause(says);
}

function breath(says: Says): boolean {
  if (says('airHunger') || (says('breathing') && says('pain', 'grip'))) {
    return true;
  }
  if (says('breathless')) {
    return isAlarming(says) || !says('exercise', 'hardEffort');
  }
  const isHard = says('struggle', 'oddness', 'loss', 'ache');
  const isExpected = says('hardEffort', 'technique');
  return (
    says('breathing') &&
    (isExpected ? isHard && isAlarming(says) : isHard || isAlarming(says))
  );
}

function faintness(says: Says): boolean {
  return (
    says('faint') ||
    (says('head', 'surroundings') && says('whirling', 'dimming')) ||
    (says('head') && says('oddness', 'loss')) ||
    (says('onTheGround') && says('unaware'))
  );
}

function heartbeat(says: Says): boolean {
  if (says('palpitations') || (says('heart', 'pulse') && says('uneven'))) {
    return true;
  }
  if (says('heart')) {
    const isFromEffort =
      says('fast') &&
      says('hardEffort') &&
      !isAlarming(says) &&
      !complains(says);
    return !isFromEffort && !onlyAsks(says) && !chest(says);
  }
  // Runners talk about their pulse all day, so here it takes a reason to refer.
  return (
    says('pulse') &&
    (says('lingering') ||
      (says('fast', 'oddness') && says('atRest', 'sudden', 'unusual')))
  );
}

function head(says: Says): boolean {
  const aches = says('headache') || (says('head') && says('pain', 'ache'));
  return (
    says('brainTrouble') ||
    (says('sight') &&
      says('dimming', 'blurred', 'loss', 'oddness', 'struggle')) ||
    (says('speech') && says('numbness', 'muddled', 'oddness', 'struggle')) ||
    (aches && says('sudden', 'severe'))
  );
}

function fatigue(says: Says): boolean {
  const isAllOver =
    says('tired') && !says('lowerLegs', 'otherBody', 'upperBody');
  return (
    says('helpless') ||
    (isAllOver &&
      says('unusual', 'lasting', 'lingering', 'littleEffort', 'severe'))
  );
}

const RULES = {
  chest,
  breath,
  faintness,
  heartbeat,
  head,
  swelling: (says: Says) => says('lowerLegs') && says('swollen'),
  fatigue,
  despair: (says: Says) =>
    says('selfHarm') || (says('life') && says('hopeless')),
};

export type Symptom = keyof typeof RULES;

/** The warning signs that a message in English mentions. */
export function symptomsIn(message: string): Symptom[] {
  const statements = statementsIn(message);
  const all = Object.keys(RULES) as Symptom[];
  return all.filter(symptom => statements.some(RULES[symptom]));
}
