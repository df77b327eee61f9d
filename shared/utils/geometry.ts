// These are type aliases because Reanimated's `withTiming` does not accept an interface.

export type Point = { x: number; y: number };

export type Size = { width: number; height: number };
