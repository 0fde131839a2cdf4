import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showToast } from './toast-store';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Replaces the default error toast's text. `null` leaves the error to the caller. */
      errorMessage?: string | null;
    };
  }
}

const DEFAULT_ERROR_MESSAGE = "Couldn't save that. Please try again.";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local and changes only through mutations, which update or invalidate it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, mutation) {
        const { errorMessage = DEFAULT_ERROR_MESSAGE } = mutation.meta ?? {};
        if (errorMessage !== null) showToast({ message: errorMessage, variant: 'error' });
      },
    }),
  });
}
