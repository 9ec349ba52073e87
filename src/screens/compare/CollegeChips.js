import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { CheckRow, SelectionMark } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useCompareSelection } from '../../hooks/useCompareSelection';
import { useOverlay } from '../../hooks/useOverlay';
import { formatScore } from '../../lib/format';
import { getOverallScore } from '../../lib/scores';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { SeriesSwatch } from './SeriesSwatch';

/** With more colleges than this, a list is quicker to choose from than the row of chips. */
const MAX_COUNT_WITHOUT_LIST = 5;

function sortSelectedFirst(colleges, seriesIndexes) {
    return sortBy(colleges, college => !(college.id in seriesIndexes));
}

function CollegeRow({ college, isChecked, onPress }) {
    const score = formatScore(getOverallScore(college.entries));
    const accessory = (
        <>
            <Text color="textSecondary">{score}</Text>
            <SelectionMark isSelected={isChecked} />
        </>
    );
    return (
        <CheckRow
            title={college.label}
            label={`${college.label}, ${score}`}
            accessory={accessory}
            isChecked={isChecked}
            onPress={onPress}
            style={styles.listRow}
        />
    );
}

function CollegeList({ colleges, onClose }) {
    const { seriesIndexes, toggleCollege } = useCompareSelection(colleges);
    const [sortedColleges] = useState(() => sortSelectedFirst(colleges, seriesIndexes));
    return (
        <>
            <Button title="Done" onPress={onClose} />
            <View>
                {sortedColleges.map(college => (
                    <CollegeRow
                        key={college.id}
                        college={college}
                        isChecked={college.id in seriesIndexes}
                        onPress={() => toggleCollege(college.id)}
                    />
                ))}
            </View>
        </>
    );
}

export function CollegeChips({ colleges, seriesIndexes, onToggle }) {
    const { colors } = useTheme();
    const { showSheet } = useOverlay();
    // The order follows the selection only on opening and after the list, never under a finger.
    const [leadingIndexes, setLeadingIndexes] = useState(seriesIndexes);
    const [isListOpen, setIsListOpen] = useState(false);
    if (isListOpen && !isEqual(leadingIndexes, seriesIndexes)) setLeadingIndexes(seriesIndexes);

    async function openList() {
        setIsListOpen(true);
        await showSheet(CollegeList, { title: 'Compare up to three', colleges });
        setIsListOpen(false);
    }

    function renderChip({ item }) {
        const seriesIndex = seriesIndexes[item.id];
        const isSelected = seriesIndex !== undefined;
        return (
            <Chip
                role="checkbox"
                aria-checked={isSelected}
                title={item.label}
                outlineColor={colors.chartSeries[seriesIndex]}
                leading={
                    isSelected ? (
                        <SeriesSwatch seriesIndex={seriesIndex} />
                    ) : (
                        <Icon name="add" size={16} color="textSecondary" />
                    )
                }
                onPress={() => onToggle(item.id)}
            />
        );
    }

    const hasList = colleges.length > MAX_COUNT_WITHOUT_LIST;
    return (
        <Row style={[styles.row, hasList && styles.rowWithList]}>
            <FlatList
                horizontal
                data={sortSelectedFirst(colleges, leadingIndexes)}
                renderItem={renderChip}
                initialNumToRender={MAX_COUNT_WITHOUT_LIST}
                windowSize={5}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
            />
            {hasList && (
                <IconButton icon="list" label="Choose from all colleges" onPress={openList} />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {
        marginTop: -spacing.xs,
        marginBottom: -spacing.xs,
        marginLeft: -spacing.lg,
        marginRight: -spacing.lg,
    },
    rowWithList: { marginRight: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    listRow: { paddingHorizontal: spacing.sm },
});
