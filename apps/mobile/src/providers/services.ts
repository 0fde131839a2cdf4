import type { DeviceServices, Services } from '@starwend/core';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
export const ServicesContext = createContext<Services | null>(null);

/** For startup only. Everything after it calls `useServices`. */
export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
