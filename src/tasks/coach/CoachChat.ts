import {
  askCoach,
  getCoachUsage,
  listCoachMessages,
  LONGEST_ANSWER_S,
  type CoachMessage,
} from '@stridekin/core/api/coach';
import {SECOND_MS, type Cancel} from '@stridekin/core/clock';
import {referralFor} from '@stridekin/core/coach/referral';
import {messageOf} from '../Failure';
import {newId} from '../newId';
import type {Session, Task} from '../Session';
import {KeptState} from '../storage/KeptState';

export const QUESTION_DRAFT = 'coach';

const TIMEOUT_MS = (LONGEST_ANSWER_S + 10) * SECOND_MS;
const INTERRUPTED = 'The app closed before the coach had answered.';

/** A question that the chat as read from the server does not hold yet. */
export interface OpenQuestion {
  id: string;
  text: string;
  /** Advice to seek help, which is given at once and needs no network. */
  referral?: string;
  reply?: CoachMessage;
  problem?: string;
}

const isUnderWay = ({reply, problem}: OpenQuestion) => !reply && !problem;

/** Keeps each question until it is answered, whatever screen is in front. */
export class CoachChat implements Task {
  readonly state: KeptState<{questions: OpenQuestion[]}>;
  readonly ready: Promise<void>;
  readonly stop: Cancel;

  constructor(private readonly session: Session) {
    const questions: OpenQuestion[] = [];
    this.state = new KeptState(session.shelf, 'coach', {questions});
    this.ready = this.restore();
    this.stop = session.isOnline.subscribe(
      isOnline => isOnline && this.deliverReferrals(),
    );
  }

  async ask(text: string): Promise<void> {
    await this.ready;
    // A double tap on a suggestion must not cost two messages.
    if (this.questions.some(each => isUnderWay(each) && each.text === text)) {
      return;
    }
    const question = {id: newId(), text, referral: referralFor(text)};
    this.state.change({questions: [...this.questions, question]});
    await this.send(question);
  }

  /** Also the retry: the id stays, so the server never counts it twice. */
  async send({id, text}: OpenQuestion): Promise<void> {
    this.update(id, {problem: undefined});
    try {
      const {reply} = await this.session.api.call(
        askCoach,
        {body: {id, text}},
        {timeoutMs: TIMEOUT_MS},
      );
      this.update(id, {reply});
    } catch (error) {
      this.update(id, {problem: messageOf(error)});
    }
    await this.session.refresh(listCoachMessages, getCoachUsage);
  }

  forget(ids: string[]): void {
    const questions = this.questions.filter(({id}) => !ids.includes(id));
    if (questions.length < this.questions.length) {
      this.state.change({questions});
    }
  }

  /** Moves a question that failed back into the input. */
  takeBack({id, text}: OpenQuestion): void {
    const {drafts} = this.session;
    const typed = drafts.get()[QUESTION_DRAFT] ?? '';
    drafts.change({[QUESTION_DRAFT]: `${text} ${typed}`.trim()});
    this.forget([id]);
  }

  private get questions(): OpenQuestion[] {
    return this.state.get().questions;
  }

  private update(id: string, changes: Partial<OpenQuestion>): void {
    this.state.change({
      questions: this.questions.map(question =>
        question.id === id ? {...question, ...changes} : question,
      ),
    });
  }

  private async restore(): Promise<void> {
    await this.state.load();
    for (const {id} of this.questions.filter(isUnderWay)) {
      this.update(id, {problem: INTERRUPTED});
    }
    this.deliverReferrals();
  }

  /** They are free, and the coach should know of them, so nobody is asked. */
  private deliverReferrals(): void {
    this.questions
      .filter(({referral, problem}) => referral && problem)
      .forEach(question => this.send(question));
  }
}

export const createCoachChat = (session: Session) => new CoachChat(session);
