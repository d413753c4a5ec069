import * as v from 'valibot';

/** Small UI preferences that are stored outside the database. */
const flagsSchema = v.object({
  hasAskedNotifications: v.fallback(v.boolean(), false),
  hasAskedCapture: v.fallback(v.boolean(), false),
  isLargeType: v.fallback(v.boolean(), false),
  playerVolume: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.7),
});

export type Flags = v.InferOutput<typeof flagsSchema>;

export function parseFlags(storedValues: object): Flags {
  return v.parse(flagsSchema, storedValues);
}

export const DEFAULT_FLAGS: Flags = parseFlags({});
