export interface HistogramBin {
  /** Exclusive. The first bin also counts everything below it. */
  fromPct: number;
  /** Inclusive, so that a return of 0 is not a profit. The last bin counts everything above. */
  toPct: number;
  count: number;
}

const TARGET_BIN_COUNT = 14;
// This share of the returns at each end joins the outer bins instead of stretching the axis.
const OUTLIER_FRACTION = 0.03;
const MIN_BIN_WIDTH = 0.5;

/** Rounds `width` up to 1, 2 or 5 times a power of ten. */
function roundBinWidth(width: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(width));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= width) ?? 10);
}

export function findBinIndex(bins: HistogramBin[], pct: number): number {
  const index = bins.findIndex((bin) => pct <= bin.toPct);
  return index === -1 ? bins.length - 1 : index;
}

/** Returns bins of equal width, with an edge at 0 and at least one bin on each side of it. */
export function createHistogram(pcts: number[]): HistogramBin[] {
  const sorted = [...pcts].sort((left, right) => left - right);
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  const minPct = Math.min(sorted[outlierCount] ?? 0, 0);
  const maxPct = Math.max(sorted.at(-1 - outlierCount) ?? 0, 0);
  const width = roundBinWidth(Math.max((maxPct - minPct) / TARGET_BIN_COUNT, MIN_BIN_WIDTH));
  const lossBinCount = Math.max(Math.ceil(-minPct / width), 1);
  const gainBinCount = Math.max(Math.ceil(maxPct / width), 1);

  const bins = Array.from({ length: lossBinCount + gainBinCount }, (_, index) => ({
    fromPct: (index - lossBinCount) * width,
    toPct: (index - lossBinCount + 1) * width,
    count: 0,
  }));
  const binIndexes = pcts.map((pct) => findBinIndex(bins, pct));
  return bins.map((bin, index) => ({
    ...bin,
    count: binIndexes.filter((binIndex) => binIndex === index).length,
  }));
}
