import { createContext, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { Database } from '@/database/connection';
import { createRepositories, type Repositories } from '@/database/repositories';
import type { AppStorage } from '@/services/app-database';

export const DatabaseContext = createContext<Database | null>(null);

export function useAppStorage(): AppStorage {
  const database = useRequiredContext(DatabaseContext, 'DatabaseContext');
  const services = useServices();
  return useMemo(() => ({ ...services, database }), [services, database]);
}

export function useRepositories(): Repositories {
  const storage = useAppStorage();
  return useMemo(() => createRepositories(storage.database, storage), [storage]);
}
