import { describeError } from '../lib/errors';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The loading or error state of a query that has not succeeded. */
export function QueryPlaceholder({ query }) {
    if (!query.isError) return <Skeleton />;
    return (
        <EmptyState
            icon="alert-circle-outline"
            title="Couldn’t load this"
            message={describeError(query.error) ?? 'Nothing was lost. Give it another try.'}
            action={{ title: 'Try again', onPress: query.refetch }}
        />
    );
}
