import { createContext, useContext } from 'react';

/** Holds the services that the entry point passes to App. docs/architecture.md lists them. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
