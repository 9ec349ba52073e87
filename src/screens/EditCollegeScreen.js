import { SchoolDetailsForm } from '../components/SchoolDetailsForm';
import { StackScreen } from '../components/StackScreen';
import { useUpdateCollegeDetails } from '../hooks/useCollegeActions';

export function EditCollegeScreen({ navigation, route }) {
    const { id, name, city, state } = route.params.college;
    const updateDetails = useUpdateCollegeDetails(id);

    async function saveDetails(details) {
        await updateDetails(details);
        navigation.goBack();
    }

    return (
        <StackScreen title="Edit details">
            <SchoolDetailsForm initialValues={{ name, city, state }} onSubmit={saveDetails} />
        </StackScreen>
    );
}
