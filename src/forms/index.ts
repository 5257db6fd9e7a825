export * from './AddressFields';
export * from './DiscardGuard';
export * from './fieldErrors';
export * from './FormTextField';
export * from './pickChangedFields';
export * from './schemas';
export * from './selectionFields';
export * from './useZodForm';
