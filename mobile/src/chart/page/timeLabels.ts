import { format } from 'date-fns/format';

import { formatDay, formatTime } from '@/formatting';

/** When the time axis is short of room, it keeps the ticks with the highest weights. */
const TICK_WEIGHTS = {
  minute: 1,
  hour: 2,
  threeHours: 3,
  sixHours: 4,
  twelveHours: 5,
  day: 6,
  month: 7,
  year: 8,
};

/** Returns the weight of the largest local-time boundary between `previousTime` and `time`. */
export function getTickWeight(time: number, previousTime: number): number {
  const date = new Date(time);
  const previous = new Date(previousTime);
  const startsPeriod = (hours: number) =>
    Math.floor(date.getHours() / hours) !== Math.floor(previous.getHours() / hours);

  if (date.getFullYear() !== previous.getFullYear()) return TICK_WEIGHTS.year;
  if (date.getMonth() !== previous.getMonth()) return TICK_WEIGHTS.month;
  if (date.getDate() !== previous.getDate()) return TICK_WEIGHTS.day;
  if (startsPeriod(12)) return TICK_WEIGHTS.twelveHours;
  if (startsPeriod(6)) return TICK_WEIGHTS.sixHours;
  if (startsPeriod(3)) return TICK_WEIGHTS.threeHours;
  return startsPeriod(1) ? TICK_WEIGHTS.hour : TICK_WEIGHTS.minute;
}

export function formatTick(time: number, weight: number): string {
  if (weight === TICK_WEIGHTS.year) return format(time, 'yyyy');
  if (weight === TICK_WEIGHTS.month) return format(time, 'MMM');
  return weight === TICK_WEIGHTS.day ? formatDay(time) : formatTime(time);
}
