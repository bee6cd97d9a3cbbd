import { toggleItem } from './toggleItem';

/** Adds `index` to `indexes` or removes it. The result is in ascending order. */
export function toggleIndex(indexes: readonly number[], index: number): number[] {
  return toggleItem(indexes, index).sort((first, second) => first - second);
}
