import { shareExport } from '../actions/exportFiles';
import { CancelledError } from '../lib/errors';
import { formatCount } from '../lib/format';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

/** Returns a function that reports skipped photos, and rejects if the student stops there. */
export function useMissingPhotoNotice() {
    const { confirm } = useOverlay();

    return async missingPhotoCount => {
        if (missingPhotoCount === 0) return;
        const shouldContinue = await confirm({
            icon: 'image-outline',
            title: `${formatCount(missingPhotoCount, 'photo')} left out`,
            message:
                'Photos whose files are missing from this phone can’t be exported. Everything else is included.',
            confirmLabel: 'Continue',
        });
        if (!shouldContinue) throw new CancelledError();
    };
}

/** The share sheet cannot report a cancel, so no success message follows it. */
export function useShareExport() {
    const services = useServices();
    const reportMissingPhotos = useMissingPhotoNotice();

    return async exportedFile => {
        await reportMissingPhotos(exportedFile.missingPhotoCount);
        await shareExport(services, exportedFile);
    };
}
