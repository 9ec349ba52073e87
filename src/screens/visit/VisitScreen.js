import { useState } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { StackScreen } from '../../components/StackScreen';
import { useVisitQuery } from '../../hooks/queries';
import { VisitJournal } from './VisitJournal';

export function VisitScreen({ route }) {
    const query = useVisitQuery(route.params.collegeId);

    // The last loaded visit stays on screen through a failed refetch and the exit after a delete.
    const [visit, setVisit] = useState(null);
    if (query.data?.college && query.data !== visit) setVisit(query.data);

    if (visit) return <VisitJournal key={visit.college.id} visit={visit} />;
    return (
        <StackScreen title="Visit">
            <QueryPlaceholder query={query} />
        </StackScreen>
    );
}
