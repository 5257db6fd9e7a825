// These components read the store, so they stay out of the design system's index.
export * from './FormSheet';
export * from './PagedList';
export * from './QueryError';
export * from './QueryView';
