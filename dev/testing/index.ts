export * from './accounts';
export * from './fakeDeviceServices';
export * from './fakeServer';
export * from './FakeWebSocket';
export * from './forms';
export * from './renderWithProviders';
export * from './startTestApp';
