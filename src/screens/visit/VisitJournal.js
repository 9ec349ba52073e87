import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FormScrollView } from '../../components/StackScreen';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { useCollegeActions } from '../../hooks/useCollegeActions';
import { useEntryAutosave, useSaveBeforeLeaving } from '../../hooks/useEntryAutosave';
import { PROMPTS } from '../../lib/prompts';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { PromptCard } from './PromptCard';
import { usePromptScroll } from './usePromptScroll';
import { VisitBar } from './VisitBar';
import { VisitHeader } from './VisitHeader';
import { VisitSummary } from './VisitSummary';

const NO_PHOTOS = [];

/** A component of its own, so that the first unsaved keystroke does not re-render the screen. */
function LeaveGuard({ autosave }) {
    useSaveBeforeLeaving(autosave);
    return null;
}

export function VisitJournal({ visit }) {
    const { college, entries, photos } = visit;
    const styles = useStyles();
    const { height: windowHeight } = useWindowDimensions();
    const autosave = useEntryAutosave(college.id, entries);
    const { openMenu, editVisitDate, findFacts } = useCollegeActions(visit, autosave);
    const { startAddingPhoto, pendingPromptKeys } = useAddPhotos(college.id, autosave);
    const {
        scrollRef,
        barHeight,
        position,
        onScroll,
        setBarHeight,
        setSectionHeight,
        scrollToPrompt,
    } = usePromptScroll();
    const photosByPrompt = useMemo(() => groupBy(photos, 'promptKey'), [photos]);

    function getPhotoProps(promptKey) {
        return {
            photos: photosByPrompt[promptKey] ?? NO_PHOTOS,
            isAddingPhoto: pendingPromptKeys.includes(promptKey),
            onAddPhoto: startAddingPhoto,
        };
    }

    return (
        <View style={styles.screen}>
            <LeaveGuard autosave={autosave} />
            <VisitBar
                {...position}
                name={college.name}
                autosave={autosave}
                onMeasure={setBarHeight}
                onAddPhoto={() => startAddingPhoto(null)}
                onOpenMenu={openMenu}
                onSelectPrompt={scrollToPrompt}
            />
            <FormScrollView ref={scrollRef} onScroll={onScroll}>
                <View onLayout={event => setSectionHeight(0, event)}>
                    <VisitHeader
                        college={college}
                        coverFileName={photos[0]?.fileName}
                        autosave={autosave}
                        photoProps={getPhotoProps(null)}
                        onEditDate={editVisitDate}
                        onFindFacts={findFacts}
                    />
                </View>
                {PROMPTS.map((prompt, index) => {
                    const isLast = index === PROMPTS.length - 1;
                    return (
                        // The last section fills the screen, so that every card can scroll to the top.
                        <View
                            key={prompt.key}
                            onLayout={event => setSectionHeight(index + 1, event)}
                            style={[
                                styles.section,
                                isLast && { minHeight: windowHeight - barHeight },
                            ]}
                        >
                            <PromptCard
                                prompt={prompt}
                                number={index + 1}
                                autosave={autosave}
                                {...getPhotoProps(prompt.key)}
                            />
                            {isLast && <VisitSummary autosave={autosave} />}
                        </View>
                    );
                })}
            </FormScrollView>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    section: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
