/** A running mean that passes over unknown values. */
export class WeightedMean {
  private total = 0;
  private weight = 0;

  add(value: number | null, weight: number) {
    if (value !== null) {
      this.total += value * weight;
      this.weight += weight;
    }
  }

  get value(): number | null {
    return this.weight > 0 ? this.total / this.weight : null;
  }

  get rounded(): number | null {
    return this.value === null ? null : Math.round(this.value);
  }
}
