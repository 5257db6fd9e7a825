import { createContext, useContext } from 'react';
import type { AppServices } from '../services/types';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppProviders');
  return services;
}
