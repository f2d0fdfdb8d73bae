import type {Advice} from '../types';

export const SAFETY: Advice[] = [
  {
    when: 'always',
    title: 'Tell someone when you will be back',
    text: 'Set a back-by timer or share your location with your circle, above all on a quiet route.',
  },
  {
    when: 'always',
    title: 'Be seen in the dark',
    text: 'Wear a light, with something reflective on ankles and wrists. Without a pavement, face the traffic.',
  },
  {
    when: 'always',
    title: 'Slow down in hot weather',
    text: 'Go early, seek shade and take water. Stop and cool off if you feel sick, shivery or get a headache.',
  },
  {
    when: 'always',
    title: 'In cold or rain, wear thin layers',
    text: 'Feeling a little cool at the door is right. Avoid cotton, and change as soon as you are home.',
  },
  {
    when: 'always',
    title: 'Never train with a fever',
    text: 'Rest, too, for a chesty cough or aching limbs. Come back gently once you have felt well for a day or two.',
  },
  {
    when: 'always',
    title: 'Keep one ear free',
    text: 'You hear bikes, cars and dogs before you see them. Turn the sound down near roads.',
  },
];
