import { randomLcg, randomNormal } from 'd3-random';

export const drawUniform = randomLcg(2027);
export const drawNormal = randomNormal.source(drawUniform)();

export function drawItem<Item>(items: readonly Item[]): Item {
  const item = items[Math.floor(drawUniform() * items.length)];
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}
