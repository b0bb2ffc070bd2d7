/** A reproducible pseudo-random sequence (mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** Uniform from 0 (inclusive) to 1 (exclusive). */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Uniform from 0 to `count - 1`. */
  getIndex(count: number): number {
    return Math.floor(this.getFraction() * count);
  }

  getBoolean(probability: number): boolean {
    return probability > 0 && this.getFraction() < probability;
  }

  /** Approximately normal with mean 0, and within 3 standard deviations. */
  getNoise(standardDeviation: number): number {
    const sum = this.getFraction() + this.getFraction() + this.getFraction();
    return (sum - 1.5) * 2 * standardDeviation;
  }

  /** Returns an independent sequence, so that one consumer's draws do not shift another's. */
  createChild(): SeededRandom {
    return new SeededRandom(this.getIndex(2 ** 32));
  }
}
