export * from './dates';
export * from './durations';
export * from './numberInput';
export * from './numbers';
export * from './phones';
export * from './text';
export * from './totals';
export * from './whitespace';
