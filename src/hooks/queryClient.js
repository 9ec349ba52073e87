import { QueryClient } from '@tanstack/react-query';

/** The first key of every query that reads the phone's own data. */
export const LOCAL_KEY = 'local';

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: {
            // Local data changes only through actions, and each action invalidates it.
            queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
        },
    });
}

/** Refetches the queries on screen; the others refetch when their screen regains focus. */
export function invalidateLocalQueries(queryClient, options) {
    return queryClient.invalidateQueries({ queryKey: [LOCAL_KEY], ...options });
}
