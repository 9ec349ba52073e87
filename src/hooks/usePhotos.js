import { deletePhoto } from '../actions/photos';
import { getPhotoPath } from '../lib/photos';
import { useAction } from './useAction';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';
import { useTask } from './useTask';

export function usePhotoUri(fileName) {
    return useServices().fileStore.getUri(getPhotoPath(fileName));
}

/** Returns a function that asks, then deletes the photo. */
export function useDeletePhoto() {
    const runAction = useAction();
    const runTask = useTask();
    const { confirmDelete } = useOverlay();

    return photo =>
        runTask('Couldn’t delete the photo', async () => {
            const isConfirmed = await confirmDelete({
                title: 'Delete this photo?',
                message: 'It will be removed from your journal. This can’t be undone.',
            });
            if (isConfirmed) await runAction(deletePhoto, photo);
        });
}
