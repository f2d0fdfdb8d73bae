import type {Advice} from '../types';

export const RECOVERY: Advice[] = [
  {
    when: 'injured',
    title: 'If it changes how you move, do not train on it',
    text: 'Limping shifts the load and can turn one injury into two.',
  },
  {
    when: 'injured',
    title: 'Get lasting or sharp pain looked at',
    text: 'Pain at rest, at night or on one spot of a bone needs a doctor or physiotherapist, as does swelling.',
  },
  {
    when: 'injured',
    title: 'A week off costs very little fitness',
    text: 'Coming back too soon costs far more. Your plan waits, and restarts you gently.',
  },
  {
    when: 'runDown',
    title: 'Easing off today is part of training',
    text: 'You get fitter while you recover. Hard work on an empty tank only makes the hole deeper.',
  },
  {
    when: 'runDown',
    title: 'Try ten gentle minutes, then decide',
    text: 'If you feel no better by then, turn for home and call it a rest day.',
  },
  {
    when: 'sore',
    title: 'Move gently to ease stiff muscles',
    text: 'A short walk or easy mobility often helps more than the sofa. Leave deep stretching for another day.',
  },
  {
    when: 'sore',
    title: 'Know soreness from injury',
    text: 'Soreness is dull, on both sides and gone in about three days. Sharp or one-sided pain is a reason to stop.',
  },
  {
    when: 'sleptBadly',
    title: 'After a bad night, go by effort',
    text: 'The usual pace will feel harder, so let it be slower. One poor night does no lasting harm.',
  },
  {
    when: 'sleptBadly',
    title: 'Nap early and keep it short',
    text: 'Twenty minutes before mid-afternoon takes the edge off without spoiling tonight.',
  },
  {
    when: 'workedHard',
    title: 'Follow a hard day with an easy one',
    text: 'Stiffness often peaks on the second day, so do not be fooled by feeling fine on the first.',
  },
  {
    when: 'recoveryWeek',
    title: 'Let the light week be light',
    text: 'This is when the last three weeks turn into fitness. Feeling restless means that it is working.',
  },
  {
    when: 'recoveryWeek',
    title: 'Spend the spare time on sleep',
    text: 'Go to bed half an hour earlier on the days when you would have trained for longer.',
  },
  {
    when: 'comingBack',
    title: 'Do not make up what you missed',
    text: 'Start below where you stopped. Fitness returns much faster than it was first built.',
  },
  {
    when: 'comingBack',
    title: 'Ignore your old pace for two weeks',
    text: 'Go by breathing, and see how you feel the next morning before you do more.',
  },
  {
    when: 'always',
    title: 'Keep the same waking time',
    text: 'A steady rhythm, weekends included, improves sleep, and sleep is your best recovery tool.',
  },
];
