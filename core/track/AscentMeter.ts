const MIN_CLIMB_M = 5;

/** Adds up climbs, one altitude at a time. */
export class AscentMeter {
  private levelM: number | null = null;
  private climbedM = 0;

  add(_t: number, altM: number) {
    const rise = altM - (this.levelM ?? altM);
    if (this.levelM === null || Math.abs(rise) >= MIN_CLIMB_M) {
      this.climbedM += Math.max(0, rise);
      this.levelM = altM;
    }
  }

  /** Height gained before the next altitude does not count. */
  interrupt() {
    this.levelM = null;
  }

  get gainM(): number {
    return this.climbedM;
  }
}
