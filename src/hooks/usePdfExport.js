import { useNavigation } from '@react-navigation/native';

import { buildPdfHtml, checkPdfAccess, exportPdf, printHtml } from '../actions/pdfExport';
import { useOverlay } from './useOverlay';
import { useLimitedAction } from './usePaywall';
import { useServices } from './useServices';
import { useMissingPhotoNotice, useShareExport } from './useShareExport';
import { useTask } from './useTask';

/** Each function opens the paywall first for a free user. `selection` is as in buildPdfHtml. */
export function usePdfExport() {
    const navigation = useNavigation();
    const services = useServices();
    const runAction = useLimitedAction();
    const runTask = useTask();
    const shareExport = useShareExport();
    const reportMissingPhotos = useMissingPhotoNotice();
    const { runWithProgress } = useOverlay();

    function runPremiumTask(task) {
        return runTask('Couldn’t make the PDF', async () => {
            await runAction(checkPdfAccess);
            await task();
        });
    }

    function renderWithProgress(action, selection) {
        return runWithProgress('Preparing your PDF', options =>
            action(services, selection, options),
        );
    }

    return {
        openPdfOptions: () => runPremiumTask(() => navigation.navigate('PdfExport')),

        sharePdf: selection =>
            runPremiumTask(async () => shareExport(await renderWithProgress(exportPdf, selection))),

        printPdf: selection =>
            runPremiumTask(async () => {
                const { html, missingPhotoCount } = await renderWithProgress(
                    buildPdfHtml,
                    selection,
                );
                await reportMissingPhotos(missingPhotoCount);
                await printHtml(services, html);
            }),
    };
}
