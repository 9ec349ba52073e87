import { createStore } from 'zustand/vanilla';

import {
    ConfirmContent,
    DateContent,
    OptionsContent,
    ProgressContent,
    TimeContent,
} from './sheetContents';

/**
 * Builds the sheet functions on openSheet(sheetProps, renderContent), which returns `{ close,
 * result }`. Each function resolves only after its sheet has left the screen, because iOS cannot
 * present a picker while another view is closing. A dismissed sheet resolves to undefined.
 */
export function createSheetFunctions(openSheet) {
    function showSheet(Content, options) {
        return openSheet(options, close => <Content {...options} onClose={close} />).result;
    }

    return {
        /** Shows Content, a component that receives the options and onClose(result). */
        showSheet,
        confirm: options => showSheet(ConfirmContent, options),
        confirmDelete: options =>
            showSheet(ConfirmContent, {
                icon: 'trash-outline',
                confirmLabel: 'Delete',
                isDestructive: true,
                ...options,
            }),
        chooseOption: options => showSheet(OptionsContent, options),
        pickDate: options => showSheet(DateContent, options),
        pickTime: options => showSheet(TimeContent, options),

        /** Runs task({ signal, onProgress }) behind a progress bar with Cancel. */
        async runWithProgress(title, task) {
            const controller = new AbortController();
            const progressStore = createStore(() => ({ percent: 0 }));
            const onCancel = () => controller.abort();
            const onProgress = fraction =>
                progressStore.setState({ percent: Math.floor(fraction * 100) });
            const sheet = openSheet(
                {
                    title,
                    message: 'Keep Quadnotes open until this finishes.',
                    isDismissible: false,
                    onCancel,
                },
                () => <ProgressContent progressStore={progressStore} onCancel={onCancel} />,
            );
            try {
                return await task({ signal: controller.signal, onProgress });
            } finally {
                sheet.close();
                await sheet.result;
            }
        },
    };
}
