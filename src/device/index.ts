export { DeviceServicesProvider, useDeviceServices } from './DeviceServicesProvider';
export { DownloadError } from './DownloadError';
export type * from './types';
