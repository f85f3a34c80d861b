import { createHash } from 'node:crypto';

import type { Palette } from './palettes';

/** Drawing functions return SVG markup for a square of this size. */
export const CANVAS_SIZE = 1_000;

/** Returns a number from `min` up to, but excluding, `max`. */
export type RandomGenerator = (min: number, max: number) => number;

export interface Canvas {
  palette: Palette;
  getRandom: RandomGenerator;
  sun: { x: number; y: number };
}

export function createRandomGenerator(seed: string): RandomGenerator {
  let callCount = 0;
  return (min, max) => {
    callCount += 1;
    const digest = createHash('sha256').update(`${callCount}:${seed}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
