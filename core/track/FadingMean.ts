/** A running mean that starts from a guess and forgets old values. */
export class FadingMean {
  private count = 0;

  /** `memory` is counted in values. */
  constructor(
    public value: number,
    private readonly memory: {guessWorth: number; remembered: number},
  ) {}

  add(value: number) {
    const {guessWorth, remembered} = this.memory;
    this.count += 1;
    this.value +=
      (value - this.value) / Math.min(guessWorth + this.count, remembered);
  }
}
