import type { EquityPoint } from '@/api/generated/types.gen';

export interface EquityScale {
  getX: (time: number) => number;
  getY: (pct: number) => number;
}

/** Keeps the stroke and the read-out's dots inside the drawing. */
const INSET = 5;

/** Maps time to x and return to y, with both curves and the zero line in view. */
export function createEquityScale(
  points: EquityPoint[],
  width: number,
  height: number,
): EquityScale {
  const startTime = points[0]?.time ?? 0;
  const duration = (points.at(-1)?.time ?? 0) - startTime || 1;
  const pcts = points.flatMap(({ strategyPct, holdPct }) => [strategyPct, holdPct]);
  const maxPct = Math.max(0, ...pcts);
  const pctRange = maxPct - Math.min(0, ...pcts) || 1;
  return {
    getX: (time) => INSET + ((time - startTime) / duration) * (width - 2 * INSET),
    getY: (pct) => INSET + ((maxPct - pct) / pctRange) * (height - 2 * INSET),
  };
}

export function buildLinePath(
  points: EquityPoint[],
  key: 'strategyPct' | 'holdPct',
  { getX, getY }: EquityScale,
): string {
  const coordinates = points.map(
    (point) => `${getX(point.time).toFixed(1)},${getY(point[key]).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}

export function findNearestPoint(
  points: EquityPoint[],
  x: number,
  { getX }: EquityScale,
): EquityPoint {
  const getDistance = (point: EquityPoint) => Math.abs(getX(point.time) - x);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
