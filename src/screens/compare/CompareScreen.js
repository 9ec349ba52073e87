import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { TabScrollView } from '../../components/TabContent';
import { TabScreen } from '../../components/TabScreen';
import { useCollegesWithEntriesQuery } from '../../hooks/queries';
import { countRatedColleges } from '../../lib/insights';
import { Comparison } from './Comparison';
import { Insights } from './Insights';

function CompareContent({ colleges, onOpenJournal }) {
    const entries = colleges.flatMap(college => college.entries);

    if (countRatedColleges(entries) === 0) {
        return (
            <EmptyState
                illustration={{ setting: 'city', paletteName: 'noon' }}
                title="Rate at least one college to see patterns"
                message="Your stars turn into a side-by-side chart of up to three colleges."
                action={{ title: 'Go to Journal', icon: 'book-outline', onPress: onOpenJournal }}
            />
        );
    }
    return (
        <>
            <Comparison colleges={colleges} />
            <Insights entries={entries} collegeCount={colleges.length} />
        </>
    );
}

export function CompareScreen({ navigation }) {
    const query = useCollegesWithEntriesQuery();
    return (
        <TabScreen title="Compare">
            <TabScrollView>
                {query.isSuccess ? (
                    <CompareContent
                        colleges={query.data}
                        onOpenJournal={() => navigation.navigate('Journal')}
                    />
                ) : (
                    <QueryPlaceholder query={query} />
                )}
            </TabScrollView>
        </TabScreen>
    );
}
