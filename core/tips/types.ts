import type {Situation} from './situations';

export const TIP_TOPICS = [
  'training',
  'recovery',
  'racing',
  'fuel',
  'habits',
  'safety',
] as const;
export type TipTopic = (typeof TIP_TOPICS)[number];

export interface Advice {
  /** When it is worth reading. */
  when: Situation;
  /** Of no use to someone who only walks. */
  runnersOnly?: true;
  /** Stands by itself, as on Home. */
  title: string;
  text: string;
}

export interface Tip extends Advice {
  topic: TipTopic;
}
