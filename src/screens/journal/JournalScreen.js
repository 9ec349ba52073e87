import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { AddAction, TabList, TabScreen, TabScrollView } from '../../components/TabScreen';
import { useCollegeSummariesQuery } from '../../hooks/queries';
import { useAddFlow } from '../../hooks/useAddFlow';
import { CollegeCard } from './CollegeCard';

function renderCollege({ item }) {
    return <CollegeCard college={item} />;
}

export function JournalScreen() {
    const query = useCollegeSummariesQuery();
    const { addCollege } = useAddFlow();
    const colleges = query.isSuccess ? query.data : [];

    return (
        <TabScreen
            title="Journal"
            action={
                <AddAction
                    label="Add College"
                    limitName="colleges"
                    count={colleges.length}
                    onPress={addCollege}
                />
            }
        >
            {colleges.length > 0 ? (
                <TabList data={colleges} renderItem={renderCollege} />
            ) : (
                <TabScrollView>
                    {query.isSuccess ? (
                        <EmptyState
                            illustration={{ setting: 'town', paletteName: 'sunset' }}
                            title="No visits yet"
                            message="Rate each stop of the tour while it’s fresh. Everything stays on your phone."
                            action={{
                                title: 'Add College',
                                label: 'Add College, your first visit',
                                icon: 'add',
                                onPress: addCollege,
                            }}
                        />
                    ) : (
                        <QueryPlaceholder query={query} />
                    )}
                </TabScrollView>
            )}
        </TabScreen>
    );
}
