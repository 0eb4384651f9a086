/** A repeatable source of random values (Mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** From 0 inclusive to 1 exclusive. */
  nextFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextUuid(): string {
    const nextHex = () => this.nextInteger(0, 0xffff).toString(16).padStart(4, '0');
    return [
      nextHex() + nextHex(),
      nextHex(),
      `4${nextHex().slice(1)}`,
      `8${nextHex().slice(1)}`,
      nextHex() + nextHex() + nextHex(),
    ].join('-');
  }

  /** Throws for an empty list. */
  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem was called with no items');
    return item;
  }
}
