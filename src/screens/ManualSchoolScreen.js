import { SchoolDetailsForm } from '../components/SchoolDetailsForm';
import { StackScreen } from '../components/StackScreen';
import { useSchoolSelection } from '../hooks/useSchoolSelection';
import { createManualSchool } from '../lib/schools';

/** Route params: the search's `purpose`, and the typed text as `name`. */
export function ManualSchoolScreen({ route: { params } }) {
    const selectSchool = useSchoolSelection(params);
    return (
        <StackScreen title="Add manually">
            <SchoolDetailsForm
                initialValues={{ name: params.name, city: '', state: '' }}
                onSubmit={details => selectSchool(createManualSchool(details))}
            />
        </StackScreen>
    );
}
