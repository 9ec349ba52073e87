import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OverlayContext } from '../../hooks/useOverlay';
import { Sheet } from './Sheet';
import { createSheetFunctions } from './sheetFunctions';
import { hideToast, showError, showToast, ToastHost } from './Toasts';

function createOverlay(setSheets) {
    function openSheet(sheetProps, renderContent) {
        const id = uniqueId();
        let resolveResult;
        const result = new Promise(resolve => {
            resolveResult = resolve;
        });
        let closing = null;

        /** The first call decides the result, so a second tap during the animation is ignored. */
        function close(value) {
            closing ??= { value };
            setSheets(sheets =>
                sheets.map(sheet => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
            );
        }

        function onClosed() {
            setSheets(sheets => sheets.filter(sheet => sheet.id !== id));
            resolveResult(closing?.value);
        }

        // Either would cover the sheet's buttons.
        Keyboard.dismiss();
        hideToast();
        const sheet = {
            onCancel: () => close(),
            ...sheetProps,
            id,
            onClosed,
            children: renderContent(close),
        };
        setSheets(sheets => [...sheets, sheet]);
        return { close, result };
    }

    return { ...createSheetFunctions(openSheet), showToast, showError };
}

/** Draws sheets and toasts above its children, and provides their functions to useOverlay. */
export function OverlayProvider({ children }) {
    const [sheets, setSheets] = useState([]);
    const [overlay] = useState(() => createOverlay(setSheets));

    return (
        <OverlayContext value={overlay}>
            <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.content}>
                {children}
            </View>
            {sheets.map(sheet => (
                <Sheet key={sheet.id} {...sheet} />
            ))}
            <ToastHost />
        </OverlayContext>
    );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
