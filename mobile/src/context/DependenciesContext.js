import { createContext, useContext } from 'react';

/** What the entry point handed in: `device/index.js` lists the members. */
export const DependenciesContext = createContext(null);

export function useDependencies() {
  return useContext(DependenciesContext);
}
