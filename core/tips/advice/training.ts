import type {Advice} from '../types';

export const TRAINING: Advice[] = [
  {
    when: 'intervals',
    title: 'Run the first repeat a little slower than feels right',
    text: 'The last repeat should be as quick as the first. If you could not manage one more, you went too fast.',
  },
  {
    when: 'intervals',
    title: 'Take the recoveries really slowly',
    text: 'Shuffle, or walk if you need to. The rest is what lets you run the next repeat well.',
  },
  {
    when: 'intervals',
    title: 'Never cut the warm-up',
    text: 'Cold legs and speed do not mix. If time is short, drop a repeat instead.',
  },
  {
    when: 'tempo',
    title: 'Tempo means a few words, not a sentence',
    text: 'If you can chat, lift the pace a little. If you cannot speak at all, you are racing.',
  },
  {
    when: 'tempo',
    title: 'On hills or into wind, hold the effort',
    text: 'Let the pace drop when the going is harder. Your body responds to the work, whatever the numbers say.',
  },
  {
    when: 'strides',
    title: 'Strides are quick, never a sprint',
    text: 'Build up smoothly, stay tall with a loose face and hands, and ease off before it turns into effort.',
  },
  {
    when: 'longDay',
    title: 'Start your long one slower than you want to',
    text: 'Treat the first quarter as a warm-up. You should finish feeling that ten more minutes were possible.',
  },
  {
    when: 'longDay',
    title: 'Head out into the wind',
    text: 'You meet it while you are fresh, and it pushes you home when you are tired and damp.',
  },
  {
    when: 'runWalk',
    title: 'Take the walk break before you need it',
    text: 'The early breaks are what keep the last runs comfortable. Skipping them does not speed your progress.',
  },
  {
    when: 'runWalk',
    title: 'Jog barely faster than you walk',
    text: 'Short, soft steps are enough. Speed comes by itself once the minutes feel easy.',
  },
  {
    when: 'briskWalk',
    title: 'To walk faster, take quicker steps',
    text: 'Longer strides only jar your shins. Bend your elbows and let your arms set the rhythm.',
  },
  {
    when: 'briskWalk',
    title: 'Brisk means you can talk but not sing',
    text: 'You should feel warmer and breathe more deeply within a few minutes.',
  },
  {
    when: 'strength',
    title: 'Lower slowly, for a count of three',
    text: 'Control on the way down makes squats and calf raises count, with no weights at all.',
  },
  {
    when: 'strength',
    title: 'Stop two repetitions short of failing',
    text: 'You gain nearly as much, and your legs will still work tomorrow.',
  },
  {
    when: 'fresh',
    title: 'Feeling great is no reason to add more',
    text: 'Spend a good day on doing the planned session well. An easy day stays easy.',
  },
  {
    when: 'building',
    title: 'Keep most of your week easy',
    text: 'About four minutes in five should be at a chatting effort. That is what leaves energy for the rest.',
  },
  {
    when: 'building',
    title: 'Change one thing at a time',
    text: 'More minutes, more speed, new hills and new shoes each add strain. Bring in only one a week.',
  },
  {
    when: 'steepRise',
    title: 'Hold here before you add more',
    text: 'Your last seven days were well above the weeks before. Tendons and bones adapt more slowly than lungs.',
  },
  {
    when: 'steepRise',
    title: 'Watch for aches that come earlier each time',
    text: 'After a jump in training, that pattern is your cue for two or three days off.',
  },
  {
    when: 'walking',
    title: 'Add a hill to a walk you know',
    text: 'A slope or a few flights of steps works your heart harder without costing more time.',
  },
  {
    when: 'always',
    runnersOnly: true,
    title: 'Land with your foot under you',
    text: 'Reaching forward brakes every step. Slightly shorter, quieter steps usually fix it.',
  },
  {
    when: 'always',
    title: 'Shorten your steps on hills',
    text: 'Keep the same rhythm and breathing on the way up, and stay light on the way down.',
  },
  {
    when: 'always',
    title: 'Drop your shoulders',
    text: 'Every ten minutes, shake out your hands, unclench your jaw and look well ahead.',
  },
];
