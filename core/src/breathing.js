const INHALE_MS = 4000;
const EXHALE_MS = 6000;
const CYCLE_MS = INHALE_MS + EXHALE_MS;

export const BREATHING_CYCLE_COUNT = 6;

const TOTAL_MS = BREATHING_CYCLE_COUNT * CYCLE_MS;

/**
 * Returns everything that the breathing timer shows after `elapsedMs`.
 * `expansion` eases from 0 (breathed out) to 1 (breathed in) and back within each cycle.
 */
export function getBreathingState(elapsedMs) {
  const clampedMs = Math.min(elapsedMs, TOTAL_MS);
  const cycleMs = clampedMs % CYCLE_MS;
  const isInhaling = cycleMs < INHALE_MS;
  const linearExpansion = isInhaling ? cycleMs / INHALE_MS : (CYCLE_MS - cycleMs) / EXHALE_MS;
  return {
    phase: isInhaling ? 'inhale' : 'exhale',
    expansion: (1 - Math.cos(linearExpansion * Math.PI)) / 2,
    cycleIndex: Math.floor(clampedMs / CYCLE_MS),
    remainingSeconds: Math.ceil((TOTAL_MS - clampedMs) / 1000),
    isFinished: clampedMs === TOTAL_MS,
  };
}
