import type {Advice} from '../types';

export const RACING: Advice[] = [
  {
    when: 'raceDay',
    title: 'Start slower than the crowd',
    text: 'The right pace feels too easy at first. Let people go, and pass them in the last third.',
  },
  {
    when: 'raceDay',
    title: 'Race it in thirds',
    text: 'Hold back in the first, settle in the second, and spend what is left in the last.',
  },
  {
    when: 'raceWeek',
    title: 'Try nothing new this week',
    text: 'Shoes, socks, breakfast and drinks should all be ones that you have trained with.',
  },
  {
    when: 'raceWeek',
    title: 'Sleep well two nights before',
    text: 'Nerves often spoil the last night, and that matters little if you are rested going in.',
  },
  {
    when: 'raceWeek',
    title: 'Plan race morning backwards',
    text: 'From the start time, allow for the toilet queue, bag drop, travel and breakfast. Lay out your kit the night before.',
  },
  {
    when: 'taper',
    title: 'Heavy legs are normal in a taper',
    text: 'Many runners feel flat as the minutes drop. It passes, so do not test yourself to make sure.',
  },
  {
    when: 'taper',
    title: 'You cannot cram for a race',
    text: 'Extra training now adds tiredness, with no time left to turn it into fitness.',
  },
  {
    when: 'afterRace',
    title: 'Take your recovery as seriously as the race',
    text: 'Walk, eat and sleep. Run again when stairs feel normal, and keep it easy for a week or two.',
  },
  {
    when: 'afterRace',
    title: 'Write down what you learnt',
    text: 'Note your pacing, food and kit in the workout while you remember. It is the start of your next plan.',
  },
  {
    when: 'shortRace',
    title: 'The shorter the race, the longer the warm-up',
    text: 'Jog for ten minutes and add a few strides, finishing shortly before the start.',
  },
  {
    when: 'shortRace',
    title: 'Practise finishing faster',
    text: 'Now and then, lift the pace a little for the last three minutes of an easy run.',
  },
  {
    when: 'longRace',
    title: 'Make one long run a dress rehearsal',
    text: 'Use the same start time, breakfast, kit and fuel as on race day, while there is time to change them.',
  },
  {
    when: 'longRace',
    title: 'Set three goals for race day',
    text: 'Have a dream time, a realistic one, and simply finishing. Heat or wind then cannot ruin your race.',
  },
];
