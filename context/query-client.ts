import { QueryClient } from '@tanstack/react-query';

/** Every query reads local storage, so it is stale only after a write invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      // gcTime 0 releases the rows of an import as soon as its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
