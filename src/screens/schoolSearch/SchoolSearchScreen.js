import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useSchoolSearch } from '../../hooks/useSchoolSearch';
import { useSchoolSelection } from '../../hooks/useSchoolSelection';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../theme/tokens';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const TITLES = {
    journal: 'Add College',
    wishlist: 'Add to Wishlist',
    plan: 'Choose a school',
    facts: 'Find school facts',
};

/** Route params: those of useSchoolSelection, and an optional initial `query`. */
export function SchoolSearchScreen({ navigation, route: { params } }) {
    const [text, setText] = useState(params.query ?? '');
    const search = useSchoolSearch(text);
    const selectSchool = useSchoolSelection(params);
    const runTask = useTask();
    const canAddManually = params.purpose !== 'facts';

    const header = (
        <Column style={canAddManually && styles.header}>
            <SearchField
                value={text}
                isLoading={search.status === 'loading'}
                onChangeText={setText}
            />
            {canAddManually && (
                <Row>
                    <Text variant="caption" color="textSecondary" isCompact style={styles.hint}>
                        Not listed, or no signal?
                    </Text>
                    <Button
                        variant="link"
                        title="Add manually"
                        onPress={() =>
                            navigation.navigate('ManualSchool', {
                                purpose: params.purpose,
                                name: text.trim(),
                            })
                        }
                    />
                </Row>
            )}
        </Column>
    );

    return (
        <StackScreen title={TITLES[params.purpose]} header={header}>
            <SearchResults
                {...search}
                canAddManually={canAddManually}
                onSelect={school => runTask('Couldn’t add this school', () => selectSchool(school))}
            />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: -spacing.sm },
    hint: { flex: 1, marginLeft: spacing.xs },
});
