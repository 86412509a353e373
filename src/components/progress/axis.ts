import { range, tickStep } from 'd3-array';

/** Round, whole values that enclose `low` to `high`; always two or more. */
export function ticksAround(low: number, high: number): number[] {
  const step = high - low <= 4 ? 1 : tickStep(low, high, 3);
  const first = Math.floor(low / step);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return range(first, last + 1).map((index) => index * step);
}
