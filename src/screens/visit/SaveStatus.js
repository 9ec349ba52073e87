import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { describeError } from '../../lib/errors';

const STATUSES = {
    saved: { text: 'Saved', icon: 'checkmark-circle', color: 'success' },
    saving: { text: 'Saving…', icon: 'ellipsis-horizontal-circle', color: 'textSecondary' },
    failed: { text: 'Not saved', icon: 'alert-circle', color: 'error' },
};

function getStatus({ hasUnsavedNote, saveError }) {
    if (saveError) return STATUSES.failed;
    return hasUnsavedNote ? STATUSES.saving : STATUSES.saved;
}

export function SaveStatus({ autosave }) {
    const { text, icon, color } = useStore(autosave, getStatus);
    return (
        <Row gap="xs">
            <Icon name={icon} size={15} color={color} />
            <Text variant="caption" color="textSecondary" isCompact>
                {text}
            </Text>
        </Row>
    );
}

export function SaveErrorNotice({ autosave, style }) {
    const saveError = useStore(autosave, state => state.saveError);
    if (!saveError) return null;
    return (
        <Notice
            tone="error"
            title="Couldn’t save. Your note is still here."
            message={describeError(saveError)}
            action={{ label: 'Retry', onPress: autosave.getState().flushEntries }}
            style={style}
        />
    );
}
