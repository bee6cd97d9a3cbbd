/** Adds `index` to `indexes` or removes it. The result is in ascending order. */
export function toggleIndex(indexes: readonly number[], index: number): number[] {
  const toggled = indexes.includes(index)
    ? indexes.filter(other => other !== index)
    : [...indexes, index];
  return toggled.sort((first, second) => first - second);
}
