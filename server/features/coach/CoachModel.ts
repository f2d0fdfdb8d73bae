import type {CoachAnswer} from '@stridekin/core/coach/answer';
import type {Consultation} from '@stridekin/core/coach/prompt';

export interface CoachModel {
  /** Rejects when it has no whole answer in time. The reason is only logged. */
  answer(consultation: Consultation): Promise<CoachAnswer>;
}

declare module '../../services' {
  interface Services {
    /** Without one, the coach says that it is unavailable. */
    coachModel?: CoachModel;
  }
}
