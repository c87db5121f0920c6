import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';

import { createPersistOptions, createQueryClient } from './queryCache';

type QueryProviderProps = PropsWithChildren<{ userId: string | undefined }>;

/** Holds one user's cache: give it `userId` as its `key`. Signed out, nothing is persisted. */
export function QueryProvider({ userId, children }: QueryProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => (userId ? createPersistOptions(userId) : null));
  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}
