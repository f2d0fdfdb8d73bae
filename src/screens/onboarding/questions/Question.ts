import type {LocalDate} from '@stridekin/core/calendar';
import type {Plan} from '@stridekin/core/plan/types';
import type {ComponentType} from 'react';
import type {z} from 'zod';
import type {Draft} from '../draft';

export interface Situation {
  draft: Draft;
  today: LocalDate;
  /** The plan that the answers would replace. */
  plan: Plan | null;
}

export interface AnswerProps extends Situation {
  error?: string;
  onChange(answers: Partial<Draft>): void;
  onNext(): unknown;
}

/** One page of the questionnaire. */
export interface Question {
  title(draft: Draft): string;
  hint: string;
  Answer: ComponentType<AnswerProps>;
  /** Its problem is shown beside the field, and otherwise above the buttons. */
  hasField?: boolean;
  isSkipped?(draft: Draft): boolean;
  /** Why the athlete cannot go on yet. */
  problem?(situation: Situation): string | undefined;
}

export const wantsNoPlan = (draft: Draft) => draft.type === 'none';

export const complaintOf = (field: z.ZodType, value: unknown) =>
  field.safeParse(value).error?.issues[0]?.message;
