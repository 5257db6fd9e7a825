export type { GradientColors, Tone } from './colors';
export * from './limits';
export * from './spacing';
export * from './theme';
export * from './typography';
