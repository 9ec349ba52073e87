import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { NoteLengthCounter } from '../../components/NoteLengthCounter';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { IconTile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { MAX_NOTE_LENGTH, PROMPTS } from '../../lib/prompts';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { getAddPhotoLabel, PhotoStrip } from './PhotoStrip';
import { StarRating } from './StarRating';

function PromptNote({ prompt, autosave }) {
    const note = useStore(autosave, state => state.entries[prompt.key].note);
    const { setNote, flushEntries } = autosave.getState();
    return (
        <Column gap="xs" isFlexible>
            <TextBox
                label={`${prompt.title} note`}
                placeholder="Add a note"
                isInset
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={note}
                onChangeText={text => setNote(prompt.key, text)}
                onBlur={flushEntries}
            />
            <NoteLengthCounter length={note.length} />
        </Column>
    );
}

function PromptRating({ prompt, autosave }) {
    const rating = useStore(autosave, state => state.entries[prompt.key].rating);
    const setRating = useCallback(
        value => autosave.getState().setRating(prompt.key, value),
        [autosave, prompt.key],
    );
    return <StarRating title={prompt.title} rating={rating} onChange={setRating} />;
}

export const PromptCard = memo(function PromptCard({ prompt, number, autosave, ...photoProps }) {
    const { photos, isAddingPhoto, onAddPhoto } = photoProps;
    return (
        <Card style={styles.card}>
            <Row gap="md">
                <IconTile icon={prompt.icon} size={40} />
                <Column isFlexible>
                    <Row style={styles.topAligned}>
                        <Text role="heading" variant="heading" style={styles.title}>
                            {prompt.title}
                        </Text>
                        <Text aria-hidden variant="footnote" color="textSecondary" isCompact>
                            {number}/{PROMPTS.length}
                        </Text>
                    </Row>
                    <Text variant="caption" color="textSecondary">
                        {prompt.hint}
                    </Text>
                </Column>
            </Row>
            <PromptRating prompt={prompt} autosave={autosave} />
            <Row style={styles.topAligned}>
                <PromptNote prompt={prompt} autosave={autosave} />
                {photos.length === 0 && !isAddingPhoto && (
                    <Touchable
                        label={getAddPhotoLabel(prompt.key)}
                        onPress={() => onAddPhoto(prompt.key)}
                    >
                        <IconTile icon="camera-outline" size={MIN_TOUCH_SIZE} />
                    </Touchable>
                )}
            </Row>
            <PhotoStrip promptKey={prompt.key} {...photoProps} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    topAligned: { alignItems: 'flex-start' },
    title: { flex: 1 },
});
