import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useDataActions } from '../../hooks/useDataActions';
import { useOverlay } from '../../hooks/useOverlay';
import { usePdfExport } from '../../hooks/usePdfExport';
import { RecordCounts } from './RecordCounts';

export function DataSection({ isPremium }) {
    const { confirm } = useOverlay();
    const { openPdfOptions } = usePdfExport();
    const { exportData, importData, deleteData } = useDataActions({
        confirmImport: ({ fileCounts, phoneCounts }) =>
            confirm({
                title: 'Replace your journal?',
                message:
                    'Everything on this phone will be replaced by the backup. This can’t be undone.',
                details: (
                    <RecordCounts columns={{ 'This phone': phoneCounts, Backup: fileCounts }} />
                ),
                confirmLabel: 'Replace',
                isDestructive: Object.values(phoneCounts).some(count => count > 0),
            }),
        confirmDeletion: counts =>
            confirm({
                title: 'Delete all data?',
                message:
                    'This phone holds the only copy unless you have exported a backup. This can’t be undone.',
                details: <RecordCounts columns={{ 'Will be lost': counts }} />,
                confirmLabel: 'Delete everything',
                isDestructive: true,
            }),
    });

    return (
        <ListCard>
            <ListRow icon="share-outline" title="Export My Data" onPress={exportData} />
            <ListRow icon="download-outline" title="Import backup" onPress={importData} />
            <ListRow
                icon="document-text-outline"
                title="Export PDF"
                accessory={
                    isPremium ? undefined : <Pill variant="accent" text="Premium" isCompact />
                }
                onPress={openPdfOptions}
            />
            <ListRow
                icon="trash-outline"
                title="Delete all data"
                isDestructive
                onPress={deleteData}
            />
        </ListCard>
    );
}
