/** Repeatable noise between -1 and 1. */
export const wobble = (seed: number): number => (Math.sin(seed * 12.9898) * 43758.5453) % 1;
