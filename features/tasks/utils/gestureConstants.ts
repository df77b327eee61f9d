import { MOTION_MILLISECONDS } from '@/shared/constants/tokens';

/** How long a row is held before it lifts. */
export const LONG_PRESS_MILLISECONDS = 300;

/** How far a finger moves, in points, before the movement counts as intended. */
export const TOUCH_SLOP = 10;

/** An activation distance that stops movement from ever starting a pan. */
export const UNREACHABLE_DISTANCE = 10_000;

export const ROW_ANIMATION = { duration: MOTION_MILLISECONDS.short };
