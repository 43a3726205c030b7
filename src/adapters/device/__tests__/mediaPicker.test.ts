import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { mediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));

const OPTIONS = { kinds: ['photo', 'video'], maxCount: 3 };
const VIDEO_ASSET = { uri: 'file:///cache/a.mov', type: 'video', mimeType: 'video/quicktime', fileSize: 900, duration: 12_500 };
const PICKED_VIDEO = { uri: 'file:///cache/a.mov', kind: 'video', mimeType: 'video/quicktime', bytes: 900, durationS: 12.5 };

beforeEach(() => {
    jest.resetAllMocks();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

describe.each([
    ['camera', () => mediaPicker.captureWithCamera('video'), ImagePicker.launchCameraAsync],
    ['library', () => mediaPicker.pickFromLibrary(OPTIONS), ImagePicker.launchImageLibraryAsync],
    ['files', () => mediaPicker.pickFromFiles(OPTIONS), DocumentPicker.getDocumentAsync],
    ['pending result', () => mediaPicker.getPendingResult(), ImagePicker.getPendingResultAsync],
])('%s', (_name, pickMedia, libraryFunction) => {
    test('reports a cancellation', async () => {
        libraryFunction.mockResolvedValue({ canceled: true, assets: null });
        expect(await pickMedia()).toEqual({ status: 'cancelled' });
    });

    test('reports a failure', async () => {
        libraryFunction.mockRejectedValue(new Error('No activity found'));
        expect(await pickMedia()).toEqual({ status: 'failed', message: 'No activity found' });
    });
});

test('returns a recorded video with its duration in seconds', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [VIDEO_ASSET] });
    expect(await mediaPicker.captureWithCamera('video')).toEqual({ status: 'picked', items: [PICKED_VIDEO] });
});

test('does not open a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    expect(await mediaPicker.captureWithCamera('photo')).toEqual({ status: 'denied', canAskAgain: false });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('asks the library for compatible files, from iCloud too, up to maxCount', async () => {
    await mediaPicker.pickFromLibrary(OPTIONS);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: 3,
        preferredAssetRepresentationMode: 'compatible',
        shouldDownloadFromNetwork: true,
    });
});

test('gives a photo without a MIME type a full one', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a', type: 'image' }] });
    expect((await mediaPicker.pickFromLibrary(OPTIONS)).items).toMatchObject([
        { kind: 'photo', mimeType: 'image/jpeg', bytes: null },
    ]);
});

test('recognizes a video file without a MIME type by its name', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a', name: 'IMG_1.MOV' }] });
    expect((await mediaPicker.pickFromFiles(OPTIONS)).items).toMatchObject([{ kind: 'video', durationS: null }]);
});

test('recovers a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [VIDEO_ASSET] });
    expect(await mediaPicker.getPendingResult()).toEqual({ status: 'picked', items: [PICKED_VIDEO] });
});

test('reports an absent pending result as cancelled', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    expect(await mediaPicker.getPendingResult()).toEqual({ status: 'cancelled' });
});

test('reports a pending error as failed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read the file' });
    expect(await mediaPicker.getPendingResult()).toEqual({ status: 'failed', message: 'Cannot read the file' });
});
