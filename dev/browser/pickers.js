/** Resolves to an object URL for each file chosen in a file input; empty on cancel. */
function chooseFiles(attributes) {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            ...attributes,
        });
        input.addEventListener('change', () => resolve([...input.files].map(URL.createObjectURL)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export function createBrowserImagePicker({ isCameraDenied }) {
    return {
        takePhoto: async () => ({
            isDenied: isCameraDenied,
            uris: isCameraDenied
                ? []
                : await chooseFiles({ accept: 'image/*', capture: 'environment' }),
        }),
        pickPhotos: async maxCount => ({
            isDenied: false,
            uris: await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 }),
        }),
        getPendingUris: async () => [],
    };
}

export function createBrowserDocumentPicker() {
    return { pickFile: async () => (await chooseFiles({}))[0] ?? null };
}
