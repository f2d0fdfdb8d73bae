import type {Cancel, Clock} from '@stridekin/core/clock';

interface Timer {
  dueAt: number;
  intervalMs?: number;
  task(): void;
}

/** A clock that moves only when told to, and runs its timers in order. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs: number) {}

  now = () => this.timeMs;

  after = (delayMs: number, task: () => void) =>
    this.add({dueAt: this.timeMs + Math.max(0, delayMs), task});

  every = (intervalMs: number, task: () => void) =>
    this.add({dueAt: this.timeMs + intervalMs, intervalMs, task});

  advance(byMs: number): void {
    const until = this.timeMs + byMs;
    for (let due = this.next(until); due; due = this.next(until)) {
      this.timeMs = Math.max(this.timeMs, Math.ceil(due.dueAt));
      if (due.intervalMs) {
        due.dueAt = this.timeMs + due.intervalMs;
      } else {
        this.timers.delete(due);
      }
      due.task();
    }
    this.timeMs = until;
  }

  /** Moves as a sleeping machine does: each overdue timer runs just once. */
  jump(byMs: number): void {
    this.timeMs += byMs;
    this.advance(0);
  }

  private add(timer: Timer): Cancel {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private next(until: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAt <= until && timer.dueAt < (first?.dueAt ?? Infinity)) {
        first = timer;
      }
    }
    return first;
  }
}
