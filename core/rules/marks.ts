// Marks are exact to two decimals, so all arithmetic on them is done in whole hundredths.

function toHundredths(marks: number): number {
  return Math.round(marks * 100);
}

function fromHundredths(hundredths: number): number {
  // Never negative zero, which would be shown as "-0".
  return hundredths === 0 ? 0 : hundredths / 100;
}

export function sumMarks(marksList: readonly number[]): number {
  return fromHundredths(marksList.reduce((total, marks) => total + toHundredths(marks), 0));
}

export function subtractMarks(minuend: number, subtrahend: number): number {
  return fromHundredths(toHundredths(minuend) - toHundredths(subtrahend));
}

/** `count` must be an integer. */
export function multiplyMarks(marks: number, count: number): number {
  return fromHundredths(toHundredths(marks) * count);
}
