import { preventLineBreaks } from './preventLineBreaks';

const MINUS_SIGN = '−';

// Constructing an Intl.NumberFormat is slow on Hermes.
const formatsByDecimals = new Map<number, Intl.NumberFormat>();

function getNumberFormat(maxDecimals: number): Intl.NumberFormat {
  const format =
    formatsByDecimals.get(maxDecimals) ??
    new Intl.NumberFormat('en-IN', { maximumFractionDigits: maxDecimals });
  formatsByDecimals.set(maxDecimals, format);
  return format;
}

/** `1,00,000`, `−2.5`. Also the format of a score. */
export function formatNumber(value: number, maxDecimals: number = 2): string {
  const magnitude = getNumberFormat(maxDecimals).format(Math.abs(value));
  return value < 0 && magnitude !== '0' ? MINUS_SIGN + magnitude : magnitude;
}

/** `+4`, `−1`, `0`. */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** `+4 / −1`. */
export function formatMarkingScheme(correctMarks: number, wrongMarks: number): string {
  return preventLineBreaks(
    `${formatSignedNumber(correctMarks)} / ${formatSignedNumber(wrongMarks)}`,
  );
}

/** `percent` is on the scale of 0 to 100. */
export function formatPercent(percent: number, maxDecimals: number = 0): string {
  return `${formatNumber(percent, maxDecimals)}%`;
}

/** `340 kB`, `12.5 MB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return preventLineBreaks(
    kilobytes < 1000 ? `${kilobytes} kB` : `${formatNumber(kilobytes / 1024, 1)} MB`,
  );
}
