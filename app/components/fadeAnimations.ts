import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

// Fades also run under Reduce Motion, where they replace movement.
export const FADE_IN = FadeIn.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);
