import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchSchools } from '../actions/search';
import { MIN_QUERY_LENGTH } from '../lib/schoolSearch';
import { useServices } from './useServices';

const SEARCH_DEBOUNCE_MS = 400;

function getSearchStatus(query, debouncedQuery, searchQuery) {
    if (query.length < MIN_QUERY_LENGTH) return 'idle';
    if (query !== debouncedQuery || searchQuery.isFetching) return 'loading';
    if (searchQuery.isError) return 'unavailable';
    return searchQuery.data.length > 0 ? 'results' : 'noMatches';
}

/** Returns `{ status, schools, retrySearch }`. A newer query aborts the request of an older one. */
export function useSchoolSearch(text) {
    const services = useServices();
    const query = text.trim();
    const [debouncedQuery, setDebouncedQuery] = useState(query);

    useEffect(() => {
        const timeoutId = setTimeout(() => setDebouncedQuery(query), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timeoutId);
    }, [query]);

    const searchQuery = useQuery({
        queryKey: ['schoolSearch', debouncedQuery],
        queryFn: ({ signal }) => searchSchools(services, debouncedQuery, signal),
        enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
        gcTime: 0,
    });

    return {
        status: getSearchStatus(query, debouncedQuery, searchQuery),
        schools: searchQuery.data ?? [],
        retrySearch: () => searchQuery.refetch(),
    };
}
