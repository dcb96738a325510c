/** A seeded generator: a Weyl sequence through the MurmurHash3 finaliser. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + (((bits ^ (bits >>> 16)) >>> 0) % (max - min + 1));
  }

  pickItem<T>(items: readonly T[]): T {
    return items[this.getInteger(0, items.length - 1)];
  }

  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => this.getInteger(0, 255));
  }
}
