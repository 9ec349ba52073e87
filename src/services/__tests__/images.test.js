import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createImagePicker } from '../imagePicker';
import { createImageProcessor } from '../imageProcessor';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.resetAllMocks());

describe('the image picker', () => {
    const imagePicker = createImagePicker();

    test('does not launch the camera without permission', async () => {
        ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

        expect(await imagePicker.takePhoto()).toEqual({ isDenied: true, uris: [] });
        expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    });

    test('reports the storage denial of Android 9 as a denial', async () => {
        ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
        ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

        expect(await imagePicker.takePhoto()).toEqual({ isDenied: true, uris: [] });
    });

    test('limits the library to images and to the given count', async () => {
        ImagePicker.launchImageLibraryAsync.mockResolvedValue({
            canceled: false,
            assets: [{ uri: 'file:///a.heic' }],
        });

        expect(await imagePicker.pickPhotos(3)).toEqual({
            isDenied: false,
            uris: ['file:///a.heic'],
        });
        expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
            mediaTypes: ['images'],
            allowsMultipleSelection: true,
            selectionLimit: 3,
        });
    });

    test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'failed' }])(
        'has no pending photo for the result %j',
        async result => {
            ImagePicker.getPendingResultAsync.mockResolvedValue(result);

            expect(await imagePicker.getPendingUris()).toEqual([]);
        },
    );
});

describe('the image processor', () => {
    const encodeJpeg = () =>
        createImageProcessor().encodeJpeg('file:///a.heic', { maxEdge: 1600, quality: 0.7 });

    /** Like the library, resize scales to whichever edge it is given, enlarging if need be. */
    function mockSourceImage(size) {
        const liveObjects = new Set();
        const track = object =>
            liveObjects.add(object) &&
            Object.assign(object, { release: () => liveObjects.delete(object) });
        let { width, height } = size ?? {};
        const context = track({
            resize(target) {
                const scale = target.width ? target.width / width : target.height / height;
                [width, height] = [width * scale, height * scale];
                return context;
            },
            async renderAsync() {
                if (!size) throw new Error('Could not load the image');
                const renderedSize = { width, height };
                return track({
                    ...renderedSize,
                    saveAsync: async options => ({ ...renderedSize, ...options }),
                });
            },
        });
        ImageManipulator.manipulate.mockReturnValue(context);
        return liveObjects;
    }

    test('saves a portrait photo as a JPEG with a 1600 px longer edge', async () => {
        mockSourceImage({ width: 3000, height: 4000 });

        expect(await encodeJpeg()).toEqual({
            width: 1200,
            height: 1600,
            format: 'jpeg',
            compress: 0.7,
        });
    });

    test('does not enlarge a small image', async () => {
        mockSourceImage({ width: 640, height: 480 });

        expect(await encodeJpeg()).toMatchObject({ width: 640, height: 480 });
    });

    test.each([{ width: 3000, height: 4000 }, null])(
        'releases every native object for the source %j',
        async size => {
            const liveObjects = mockSourceImage(size);

            await Promise.allSettled([encodeJpeg()]);

            expect(liveObjects.size).toBe(0);
        },
    );
});
