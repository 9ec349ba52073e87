import { useCallback, useState } from 'react';

import { checkCapacity } from '../actions/limits';
import { addPhotos, pickPhotos } from '../actions/photos';
import { describeError, LimitError } from '../lib/errors';
import { formatCount } from '../lib/format';
import { getLimits } from '../lib/limits';
import { getPromptTitle } from '../lib/prompts';
import { useAction } from './useAction';
import { useOverlay } from './useOverlay';
import { usePaywall } from './usePaywall';
import { usePermissionSheet } from './usePermissionSheet';
import { useServices } from './useServices';
import { useTask } from './useTask';

const SOURCE_OPTIONS = [
    { value: 'camera', label: 'Take photo', icon: 'camera-outline' },
    { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];

/** Returns showLimitToast(limitError, resume); resume runs after a purchase. */
function usePhotoLimitToast() {
    const { showToast } = useOverlay();
    const requestPremium = usePaywall();

    return useCallback(
        ({ isPremium }, resume) => {
            const upgradeAction = {
                label: 'Upgrade',
                onPress: async () => (await requestPremium('photos')) && resume(),
            };
            showToast({
                title: `This college has all ${getLimits(isPremium).photos} photos`,
                message: isPremium
                    ? 'Delete one to add another.'
                    : `Premium holds ${getLimits(true).photos} for each college.`,
                action: isPremium ? undefined : upgradeAction,
            });
        },
        [showToast, requestPremium],
    );
}

/**
 * Returns startAddingPhoto(promptKey), a stable function that runs the whole flow, and the
 * promptKeys whose photos are being processed.
 */
export function useAddPhotos(collegeId, autosave) {
    const services = useServices();
    const runAction = useAction();
    const runTask = useTask();
    const { chooseOption, showToast } = useOverlay();
    const explainPermission = usePermissionSheet();
    const showLimitToast = usePhotoLimitToast();
    const [pendingTargets, setPendingTargets] = useState([]);

    const storePhotos = useCallback(
        async function storeUris(target, uris) {
            setPendingTargets(current => [...current, target]);
            const failures = await runAction(addPhotos, target, uris);
            setPendingTargets(current => current.filter(other => other !== target));
            if (failures.length === 0) return;

            const retry = () =>
                storeUris(
                    target,
                    failures.map(failure => failure.uri),
                );
            const [{ error }] = failures;
            if (error instanceof LimitError) return showLimitToast(error, retry);
            showToast({
                tone: 'error',
                title: `Couldn’t add ${formatCount(failures.length, 'photo')}`,
                message: describeError(error),
                action: { label: 'Retry', onPress: retry },
            });
        },
        [runAction, showLimitToast, showToast],
    );

    const startAddingPhoto = useCallback(
        function startFlow(promptKey) {
            return runTask('Couldn’t add a photo', async () => {
                const target = { collegeId, promptKey };
                try {
                    await checkCapacity(services, 'photos', { collegeId });
                    const source = await chooseOption({
                        title: 'Add a photo',
                        message: getPromptTitle(promptKey),
                        options: SOURCE_OPTIONS,
                    });
                    if (!source) return;

                    // Android may end the app while the camera is open, taking unsaved text with it.
                    const { flushEntries } = autosave.getState();
                    if (!(await flushEntries())) throw autosave.getState().saveError;

                    const { isDenied, uris } = await pickPhotos(services, target, source);
                    if (isDenied) await explainPermission(source);
                    if (uris.length > 0) storePhotos(target, uris);
                } catch (error) {
                    if (!(error instanceof LimitError)) throw error;
                    showLimitToast(error, () => startFlow(promptKey));
                }
            });
        },
        [
            autosave,
            chooseOption,
            collegeId,
            explainPermission,
            runTask,
            services,
            showLimitToast,
            storePhotos,
        ],
    );

    return { startAddingPhoto, pendingPromptKeys: pendingTargets.map(target => target.promptKey) };
}
