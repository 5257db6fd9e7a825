// These components read the store, so they stay out of the design system's index.
export * from './BilingualField';
export * from './ConfirmWriteSheet';
export * from './FormSheet';
export * from './PagedList';
export * from './QueryError';
export * from './QueryScreen';
export * from './QueryView';
export { getDisplayedData, type QueryState } from './queryState';
