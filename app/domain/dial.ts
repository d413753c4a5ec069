import { wrapValue } from './range';
import { MINUTES_PER_DAY } from './units';

const MINUTES_PER_KNOB_TURN = 60;
const MARKER_STEP_MINUTES = 5;

/** Returns the clockwise angle from the top, in turns in [0, 1), of a point relative to the centre. */
export function computeAngleTurns(x: number, y: number): number {
  'worklet';
  return wrapValue(Math.atan2(x, -y) / (2 * Math.PI), 1);
}

/** Returns the shortest signed rotation from fromTurns to toTurns. */
export function computeRotationTurns(fromTurns: number, toTurns: number): number {
  'worklet';
  return wrapValue(toTurns - fromTurns + 0.5, 1) - 0.5;
}

/** Returns the time after the knob has been rotated by rotationTurns from startMinutes. */
export function computeKnobMinutes(startMinutes: number, rotationTurns: number): number {
  'worklet';
  return wrapValue(
    startMinutes + Math.round(rotationTurns * MINUTES_PER_KNOB_TURN),
    MINUTES_PER_DAY,
  );
}

/** Returns the time after the ring's marker has been rotated by rotationTurns from startMinutes. */
export function computeMarkerMinutes(startMinutes: number, rotationTurns: number): number {
  'worklet';
  const stepCount = Math.round(
    (startMinutes + rotationTurns * MINUTES_PER_DAY) / MARKER_STEP_MINUTES,
  );
  return wrapValue(stepCount * MARKER_STEP_MINUTES, MINUTES_PER_DAY);
}
