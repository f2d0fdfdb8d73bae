import type {Advice} from '../types';

export const HABITS: Advice[] = [
  {
    when: 'starting',
    title: 'Finish wanting more',
    text: 'In the first weeks, going again matters more than going far. Stop while it is still enjoyable.',
  },
  {
    when: 'starting',
    title: 'Decide when and where, not whether',
    text: '“Tuesday at seven, round the park” happens far more often than “some time this week”.',
  },
  {
    when: 'walking',
    title: 'Tie your walk to something you already do',
    text: 'Straight after lunch or the school run, it soon stops needing a decision.',
  },
  {
    when: 'walking',
    title: 'Three short walks count as one long one',
    text: 'Ten minutes at a time adds up, and a walk after a meal is an easy place to begin.',
  },
  {
    when: 'walking',
    title: 'Take a call on foot',
    text: 'Keep one friend or one meeting for walking, and the minutes look after themselves.',
  },
  {
    when: 'noGoal',
    title: 'Give your training something to aim at',
    text: 'A walk habit or a first 5K is plenty. Set a goal under Plan, and each week is laid out for you.',
  },
  {
    when: 'noGoal',
    title: 'Work towards 150 minutes a week',
    text: 'That is half an hour on five days. Anything is better than nothing, so start from where you are.',
  },
  {
    when: 'always',
    title: 'Never miss twice in a row',
    text: 'One missed day is just life. Make the next one happen, even if it is only ten minutes.',
  },
  {
    when: 'always',
    title: 'Put your kit out the night before',
    text: 'The hardest part is the front door, so clear everything that stands before it.',
  },
  {
    when: 'always',
    title: 'Choose shoes by comfort',
    text: 'Leave a thumb’s width at the toes, and break a new pair in on short outings.',
  },
];
