import type { Adapters } from '../types/adapters';

let installedAdapters: Adapters | undefined;

export function installAdapters(adapters: Adapters): void {
  installedAdapters = adapters;
}

/** Not available while modules load: the entry point installs the adapters after its imports. */
export function getAdapters(): Adapters {
  if (!installedAdapters) {
    throw new Error('getAdapters was called before installAdapters');
  }
  return installedAdapters;
}
