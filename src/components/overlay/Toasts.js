import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '../../lib/errors';
import { createThemedStyles, ThemeProvider } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Notice } from '../Notice';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../TabContent';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Shows a toast; `notice` holds the props of Notice. */
export function showToast(notice) {
    const isImportant = notice.action || notice.tone === 'error';
    // The library moves a toast above the keyboard only on iOS.
    if (isImportant) Keyboard.dismiss();
    Toast.show({
        type: 'notice',
        props: notice,
        visibilityTime: isImportant ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
}

export function hideToast() {
    Toast.hide();
}

export function showError(title, error) {
    showToast({ tone: 'error', title, message: describeError(error) ?? 'Please try again.' });
}

function ToastBody({ action, ...notice }) {
    const styles = useStyles();

    function runAction() {
        hideToast();
        action.onPress();
    }

    return (
        <Notice
            {...notice}
            action={action && { label: action.label, onPress: runAction }}
            style={styles.toast}
        />
    );
}

// A hidden toast stays mounted off screen, where a screen reader would still find it.
// It is dark in both themes, so that it stands apart from the cards under it.
const TOAST_CONFIG = {
    notice: ({ isVisible, props }) =>
        isVisible && (
            <ThemeProvider appearance="dark">
                <ToastBody {...props} />
            </ThemeProvider>
        ),
};

export function ToastHost() {
    return (
        <Toast
            type="notice"
            config={TOAST_CONFIG}
            position="bottom"
            bottomOffset={useTabBarOffset() + TAB_BAR_HEIGHT + spacing.sm}
        />
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    toast: {
        alignSelf: 'stretch',
        marginHorizontal: spacing.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceMuted,
        boxShadow: shadows.floating,
    },
}));
