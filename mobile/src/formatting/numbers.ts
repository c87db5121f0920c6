export const MISSING_VALUE = '–';

type OptionalNumber = number | null | undefined;

const PRICE_SIGNIFICANT_DIGITS = 5;
const MIN_PRICE_DECIMALS = 2;
const MAX_PRICE_DECIMALS = 12;
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

function isPresent(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

/** Formats without Intl, which is too slow in Hermes for a list that updates every second. */
export function formatNumber(value: OptionalNumber, decimals = 1): string {
  if (!isPresent(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(decimals);
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  return sign + digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatInteger(value: OptionalNumber): string {
  return formatNumber(value, 0);
}

/** Returns the number of decimals that shows five significant digits, and at least two. */
export function getPriceDecimals(price: number): number {
  if (price === 0) return MIN_PRICE_DECIMALS;
  const decimals = PRICE_SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(Math.abs(price)));
  return Math.min(Math.max(decimals, MIN_PRICE_DECIMALS), MAX_PRICE_DECIMALS);
}

export function formatPrice(price: string | OptionalNumber): string {
  const value = typeof price === 'string' ? Number(price) : price;
  if (!isPresent(value)) return MISSING_VALUE;
  // Zeros past the fourth decimal would claim a precision that exchanges do not quote.
  return formatNumber(value, getPriceDecimals(value)).replace(/(\.\d{4,}?)0+$/, '$1');
}

export function formatPercent(percent: OptionalNumber, decimals = 1): string {
  return isPresent(percent) ? `${formatNumber(percent, decimals)}%` : MISSING_VALUE;
}

export function formatSignedPercent(percent: OptionalNumber, decimals = 2): string {
  const isGain = isPresent(percent) && Number(percent.toFixed(decimals)) > 0;
  return (isGain ? '+' : '') + formatPercent(percent, decimals);
}

export function formatCompact(value: OptionalNumber): string {
  if (!isPresent(value)) return MISSING_VALUE;
  // Rounding first makes 999,990 read 1.0M and not 1,000.0K.
  const magnitude = Math.abs(Number(value.toPrecision(4)));
  const unit = COMPACT_UNITS.find(({ size }) => magnitude >= size);
  return unit ? formatNumber(value / unit.size) + unit.suffix : formatNumber(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Parses typed text with a decimal point or comma. Returns null if empty and NaN if invalid. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (normalized === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
