import { atom, createStore } from 'jotai';

import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

interface Dependencies {
  services: Services;
  database: Database;
}

export type AppStore = ReturnType<typeof createStore>;

const dependenciesAtom = atom<Dependencies | null>(null);

function requireDependencies(dependencies: Dependencies | null): Dependencies {
  if (!dependencies) {
    throw new Error('dependenciesAtom is null: the store must come from createAppStore');
  }
  return dependencies;
}

export const servicesAtom = atom((get) => requireDependencies(get(dependenciesAtom)).services);
export const databaseAtom = atom((get) => requireDependencies(get(dependenciesAtom)).database);

export function createAppStore(dependencies: Dependencies): AppStore {
  const store = createStore();
  store.set(dependenciesAtom, dependencies);
  return store;
}
