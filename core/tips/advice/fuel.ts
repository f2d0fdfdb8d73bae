import type {Advice} from '../types';

export const FUEL: Advice[] = [
  {
    when: 'longDay',
    title: 'Take fuel if you will be out over 75 minutes',
    text: 'Start after about half an hour, little and often. A gel, a banana or a few sweets will do.',
  },
  {
    when: 'workedHard',
    title: 'Eat within two hours of a tough workout',
    text: 'Have carbohydrate with some protein, such as eggs on toast or yoghurt with oats, and a large drink.',
  },
  {
    when: 'longRace',
    title: 'Train your stomach too',
    text: 'On long runs, work up to 30 to 60 grams of carbohydrate an hour, with what you will use in the race.',
  },
  {
    when: 'building',
    title: 'More training needs more food',
    text: 'Feeling cold, irritable or flat for days can mean that you are eating too little for the work.',
  },
  {
    when: 'always',
    title: 'Eat lightly before you head out',
    text: 'Leave two or three hours after a meal. A banana or toast is fine half an hour before.',
  },
  {
    when: 'always',
    title: 'Drink to your thirst',
    text: 'Under an hour, you rarely need to carry water unless it is hot. Pale urine means that you drink enough.',
  },
  {
    when: 'always',
    runnersOnly: true,
    title: 'Breathe out slowly to shift a stitch',
    text: 'Ease the pace, press on the spot and empty your lungs fully. Next time, leave longer after eating.',
  },
];
