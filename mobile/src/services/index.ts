import { createContext, useContext } from 'react';

import type { Billing } from './billing';
import type { Push } from './push';

export interface Services {
  /** Null in a build with no store adapter. */
  billing: Billing | null;
  push: Push;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext with services.');
  return services;
}
