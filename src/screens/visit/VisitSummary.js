import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { RatedProgress } from '../../components/RatedProgress';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { getRatedKeys } from '../../lib/scores';

function LiveProgress({ autosave }) {
    const ratedKeys = useStore(
        autosave,
        useShallow(state => getRatedKeys(Object.values(state.entries))),
    );
    return <RatedProgress ratedKeys={ratedKeys} />;
}

/** The card after the last prompt: what is rated so far, and a way back within thumb reach. */
export function VisitSummary({ autosave }) {
    const navigation = useNavigation();

    return (
        <Card>
            <Row gap="md">
                <IconTile icon="sparkles-outline" size={40} />
                <Column isFlexible>
                    <Text role="heading" variant="heading">
                        That’s the tour
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        Skipped prompts never lower the score.
                    </Text>
                </Column>
            </Row>
            <LiveProgress autosave={autosave} />
            <Button title="Done" onPress={navigation.goBack} />
        </Card>
    );
}
