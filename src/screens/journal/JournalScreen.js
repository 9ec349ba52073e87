import { TabQueryList } from '../../components/TabContent';
import { AddAction, TabScreen } from '../../components/TabScreen';
import { useCollegeSummariesQuery } from '../../hooks/queries';
import { useAddFlow } from '../../hooks/useAddFlow';
import { CollegeCard } from './CollegeCard';

function renderCollege({ item }) {
    return <CollegeCard college={item} />;
}

export function JournalScreen() {
    const query = useCollegeSummariesQuery();
    const { addCollege } = useAddFlow();
    const emptyState = {
        illustration: { setting: 'town', paletteName: 'sunset' },
        title: 'No visits yet',
        message: 'Rate each stop of the tour while it’s fresh. Everything stays on your phone.',
        action: {
            title: 'Add College',
            label: 'Add College, your first visit',
            icon: 'add',
            onPress: addCollege,
        },
    };

    return (
        <TabScreen
            title="Journal"
            action={
                <AddAction
                    label="Add College"
                    limitName="colleges"
                    count={query.data?.length}
                    onPress={addCollege}
                />
            }
        >
            <TabQueryList query={query} renderItem={renderCollege} emptyState={emptyState} />
        </TabScreen>
    );
}
