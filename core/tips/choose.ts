import {daysBetween, type LocalDate} from '../calendar';
import {FUEL} from './advice/fuel';
import {HABITS} from './advice/habits';
import {RACING} from './advice/racing';
import {RECOVERY} from './advice/recovery';
import {SAFETY} from './advice/safety';
import {TRAINING} from './advice/training';
import {
  isRunner,
  SITUATIONS,
  situationsOf,
  type Circumstances,
} from './situations';
import {TIP_TOPICS, type Advice, type Tip, type TipTopic} from './types';

const MOST_IN_GROUP = 3;

const ADVICE: Record<TipTopic, Advice[]> = {
  training: TRAINING,
  recovery: RECOVERY,
  racing: RACING,
  fuel: FUEL,
  habits: HABITS,
  safety: SAFETY,
};

export const ALL_TIPS: Tip[] = TIP_TOPICS.flatMap(topic =>
  ADVICE[topic].map(advice => ({...advice, topic})),
);

/** Starts one further along each day. */
function inTurn(tips: Tip[], today: LocalDate): Tip[] {
  const first = daysBetween('1970-01-01', today) % tips.length;
  return [...tips.slice(first), ...tips.slice(0, first)];
}

function fittingGroups(circumstances: Circumstances) {
  const runs = isRunner(circumstances);
  const useful = ALL_TIPS.filter(tip => runs || !tip.runnersOnly);
  return situationsOf(circumstances)
    .map(situation => ({
      ...SITUATIONS[situation],
      tips: useful.filter(tip => tip.when === situation),
    }))
    .filter(group => group.tips.length > 0);
}

export function tipOfTheDay(circumstances: Circumstances): Tip | undefined {
  const groups = fittingGroups(circumstances);
  const pressing = groups.find(group => group.isPassing);
  const tips = pressing?.tips ?? groups.flatMap(group => group.tips);
  return inTurn(tips, circumstances.today)[0];
}

/** A few tips under each heading that applies. The tip of the day leads. */
export function tipsForToday(circumstances: Circumstances) {
  const lead = tipOfTheDay(circumstances);
  const leadFirst = (a?: Tip, b?: Tip) =>
    Number(b === lead) - Number(a === lead);
  return fittingGroups(circumstances)
    .map(({heading, tips}) => ({
      heading,
      tips: inTurn(tips, circumstances.today)
        .sort(leadFirst)
        .slice(0, MOST_IN_GROUP),
    }))
    .sort((a, b) => leadFirst(a.tips[0], b.tips[0]));
}
