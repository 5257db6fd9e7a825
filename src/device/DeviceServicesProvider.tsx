import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { DeviceServices } from './types';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  deviceServices,
  children,
}: DeviceServicesProviderProps): ReactElement {
  return <DeviceServicesContext value={deviceServices}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error('useDeviceServices requires a DeviceServicesProvider ancestor');
  }
  return deviceServices;
}
