import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Row } from '../components/Layout';
import { CheckRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { SectionLabel } from '../components/SectionLabel';
import { StackScreen } from '../components/StackScreen';
import { Monogram } from '../components/Tile';
import { useCollegeSummariesQuery } from '../hooks/queries';
import { usePdfExport } from '../hooks/usePdfExport';
import { formatDate } from '../lib/dates';
import { formatNumber, joinDetails } from '../lib/format';
import { MAX_PDF_PHOTOS } from '../lib/pdf/journalDocument';
import { formatLocation } from '../lib/schools';
import { spacing } from '../theme/tokens';

const TITLE = 'Export PDF';

const EXTRA_ROWS = [
    { key: 'hasPhotos', title: 'Photos', icon: 'images-outline' },
    { key: 'hasPlans', title: 'Planned visits', icon: 'calendar-outline' },
    { key: 'hasWishlist', title: 'Wishlist', icon: 'bookmark-outline' },
];

/** Returns the notice that explains why the selection cannot be exported, or null. */
function getBlockingNotice(selection, colleges) {
    const selectedColleges = colleges.filter(({ id }) => selection.collegeIds.includes(id));
    if (selectedColleges.length === 0) return { title: 'Choose at least one college' };
    if (!selection.hasPhotos || sumBy(selectedColleges, 'photoCount') <= MAX_PDF_PHOTOS)
        return null;
    return {
        title: `A PDF holds up to ${formatNumber(MAX_PDF_PHOTOS)} photos`,
        message: 'Choose fewer colleges, or leave photos out.',
    };
}

function PdfOptions({ colleges }) {
    const { sharePdf, printPdf } = usePdfExport();
    const allIds = colleges.map(college => college.id);
    const [selection, setSelection] = useState({
        collegeIds: allIds,
        hasPhotos: true,
        hasPlans: false,
        hasWishlist: false,
    });
    const updateSelection = changes => setSelection({ ...selection, ...changes });
    const areAllSelected = selection.collegeIds.length === colleges.length;
    const notice = getBlockingNotice(selection, colleges);

    const footer = (
        <>
            {notice && <Notice {...notice} />}
            <Row isWrapping>
                <Button
                    variant="tinted"
                    icon="print-outline"
                    title="Print"
                    isDisabled={notice !== null}
                    onPress={() => printPdf(selection)}
                    style={styles.action}
                />
                <Button
                    icon="share-outline"
                    title="Share PDF"
                    isDisabled={notice !== null}
                    onPress={() => sharePdf(selection)}
                    style={styles.action}
                />
            </Row>
        </>
    );

    return (
        <StackScreen title={TITLE} footer={footer}>
            <SectionLabel>Include</SectionLabel>
            <ListCard>
                {EXTRA_ROWS.map(({ key, title, icon }) => (
                    <CheckRow
                        key={key}
                        icon={icon}
                        title={title}
                        isChecked={selection[key]}
                        onPress={() => updateSelection({ [key]: !selection[key] })}
                    />
                ))}
            </ListCard>
            <Row isWrapping style={styles.heading}>
                <SectionLabel>Colleges</SectionLabel>
                <Button
                    variant="link"
                    title={areAllSelected ? 'Select none' : 'Select all'}
                    onPress={() => updateSelection({ collegeIds: areAllSelected ? [] : allIds })}
                />
            </Row>
            <ListCard>
                {colleges.map(college => (
                    <CheckRow
                        key={college.id}
                        leading={<Monogram name={college.name} size={40} />}
                        title={college.name}
                        detail={joinDetails(formatLocation(college), formatDate(college.visitDate))}
                        isChecked={selection.collegeIds.includes(college.id)}
                        onPress={() =>
                            updateSelection({ collegeIds: xor(selection.collegeIds, [college.id]) })
                        }
                    />
                ))}
            </ListCard>
        </StackScreen>
    );
}

export function PdfExportScreen({ navigation }) {
    const query = useCollegeSummariesQuery();
    if (query.data?.length > 0) return <PdfOptions colleges={query.data} />;

    return (
        <StackScreen title={TITLE}>
            {query.isSuccess ? (
                <EmptyState
                    illustration={{ setting: 'suburb', paletteName: 'autumn' }}
                    title="Nothing to print yet"
                    message="Add a college visit, and it becomes a page you can hand to a counselor."
                    action={{
                        title: 'Go to Journal',
                        icon: 'book-outline',
                        onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }),
                    }}
                />
            ) : (
                <QueryPlaceholder query={query} />
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    heading: { justifyContent: 'space-between', marginBottom: -spacing.sm },
    action: { flexGrow: 1, minWidth: '36%', minHeight: 52 },
});
