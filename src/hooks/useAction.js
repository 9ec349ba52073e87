import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { invalidateLocalQueries } from './queryClient';
import { useServices } from './useServices';

/** Returns runAction(action, ...args), which calls action with the services and refreshes data. */
export function useAction() {
    const services = useServices();
    const queryClient = useQueryClient();

    return useCallback(
        async (action, ...args) => {
            try {
                return await action(services, ...args);
            } finally {
                invalidateLocalQueries(queryClient);
            }
        },
        [services, queryClient],
    );
}
