export { buildRequestStep, buildUploadStep } from './steps';
export type { QueuedWrite, Write, WriteSummary } from './types';
