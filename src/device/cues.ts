export interface Speech {
  /** Queues the sentence, over the athlete's music and with the screen locked. */
  say(sentence: string): void;
  silence(): void;
}

export interface Vibration {
  buzz(times: number): void;
}
