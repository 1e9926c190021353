/** AsyncStorage over a Map, with switches that make calls fail or wait. As on iOS, multi-key calls are not atomic. */
export class MemoryStorage {
  values = new Map<string, string>();
  /** Each fails until its key is written or removed. */
  failingReads = new Set<string>();
  failingWrites = new Set<string>();
  /** While this is an array, each write waits in it until the test calls it. */
  heldWrites?: (() => void)[];

  constructor(tables = {}) {
    this.reset(tables);
  }

  reset(tables = {}) {
    this.values = new Map(
      Object.entries(tables).map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
    );
    this.failingReads.clear();
    this.failingWrites.clear();
    this.heldWrites = undefined;
  }

  json(key: string) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  private lastTurn: Promise<unknown> = Promise.resolve();
  /** Stands in for the turns that browser tabs take. */
  takeTurn = (work: () => Promise<void>) => {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  };

  releaseWrites() {
    const held = this.heldWrites ?? [];
    this.heldWrites = undefined;
    held.forEach((release) => release());
  }

  private async write(key: string, change: () => void) {
    if (this.heldWrites) await new Promise<void>((resolve) => this.heldWrites?.push(resolve));
    if (this.failingWrites.has(key) || this.failingWrites.has('*')) throw new Error(`Can't write ${key}`);
    change();
    this.failingReads.delete(key);
  }

  getItem = async (key: string) => {
    if (this.failingReads.has(key)) throw new Error(`Can't read ${key}`);
    return this.values.get(key) ?? null;
  };
  multiGet = (keys: readonly string[]) =>
    Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as [string, string | null]));
  getAllKeys = async () => [...this.values.keys()];
  setItem = (key: string, value: string) => this.write(key, () => this.values.set(key, value));
  removeItem = (key: string) => this.write(key, () => this.values.delete(key));
  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) await this.removeItem(key);
  };
}
