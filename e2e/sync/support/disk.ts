import type { AppProcess } from './timeline';

export const WRITE_LATENCY_MS = 5;

/** AsyncStorage in memory. A write takes time, so a kill can interrupt it. */
export class Disk {
  isFull = false;
  hasRefusedWrite = false;
  readonly values = new Map<string, string>();
  readonly writes: Record<string, string>[] = [];

  openStorage(process: AppProcess) {
    const getItem = async (key: string) => this.values.get(key) ?? null;
    const waitForWrite = async () => {
      await process.waitFor(WRITE_LATENCY_MS);
      if (this.isFull) {
        this.hasRefusedWrite = true;
        throw new Error('database or disk is full');
      }
    };
    const setMany = async (entries: Record<string, string>) => {
      await waitForWrite();
      this.writes.push(entries);
      Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
    };
    return {
      getItem,
      getAllKeys: async () => [...this.values.keys()],
      getMany: async (keys: string[]) =>
        Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null])),
      setItem: (key: string, value: string) => setMany({ [key]: value }),
      setMany,
      removeMany: async (keys: string[]) => {
        await waitForWrite();
        keys.forEach(key => this.values.delete(key));
      },
    };
  }
}
