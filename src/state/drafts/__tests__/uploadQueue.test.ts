import { MAX_PHOTO_BYTES } from '../../../domain';
import { createTestAdapters } from '../../../testing/createTestAdapters';
import { goToStep } from '../draftEditing';
import { addMedia, retryUploads } from '../draftMedia';
import { getIncompleteStep } from '../draftRules';
import { advanceTime, launchApp, PHOTO, VIDEO } from './testApp';

jest.useFakeTimers();

const ALL_RETRIES_MS = 10_000;
const FOUR_FAILURES = ['network', 'network', 'network', 'network'] as const;

describe('adding media', () => {
    test.each([
        ['a fifth photo', [PHOTO, PHOTO, PHOTO, PHOTO], PHOTO, 'media_count_invalid'],
        ['a video beside a photo', [PHOTO], VIDEO, 'media_count_invalid'],
        ['a photo beside a video', [VIDEO], PHOTO, 'media_count_invalid'],
        ['a 61 s video', [], { ...VIDEO, durationS: 61 }, 'video_too_long'],
        ['an oversized photo', [], { ...PHOTO, bytes: MAX_PHOTO_BYTES + 1 }, 'photo_too_large'],
    ])('rejects %s', async (_description, existing, item, expectedCode) => {
        const app = await launchApp();
        const draftId = await app.createDraft(existing);

        expect(await app.dispatch(addMedia(draftId, [item]))).toBe(expectedCode);
        expect(app.getDraft(draftId)?.media).toHaveLength(existing.length);
    });

    test('accepts a recording that the camera stopped just past 60 s', async () => {
        const app = await launchApp();

        expect(await app.dispatch(addMedia(await app.createDraft([]), [{ ...VIDEO, durationS: 60.4 }]))).toBeNull();
    });

    test('restores the result of a pick during which Android killed the app', async () => {
        const app = await launchApp();
        const draftId = await app.createDraft([]);
        await app.dispatch(goToStep(draftId, 'media'));
        jest.spyOn(app.adapters.mediaPicker, 'getPendingResult').mockResolvedValue({ status: 'picked', items: [PHOTO] });

        const restarted = await launchApp({ adapters: app.adapters });

        expect(restarted.getUpload(draftId)?.status).toBe('ready');
    });
});

describe('compression', () => {
    async function launchWithCompressedSize(compressedBytes: number) {
        const adapters = createTestAdapters();
        const { saveFile } = adapters.fileStore;
        adapters.fileStore.saveFile = async (uri, name) => {
            await saveFile(uri, name);
            return { status: 'saved', bytes: name.includes('compressed') ? compressedBytes : 1000 };
        };
        return launchApp({ adapters, isOnline: false });
    }

    test('replaces the video with the smaller copy, also offline', async () => {
        const app = await launchWithCompressedSize(100);

        const item = app.getDraft(await app.createDraft([VIDEO]))?.media[0];

        expect(item?.file).toMatchObject({ mimeType: 'video/mp4', bytes: 100 });
        expect(await app.adapters.fileStore.getFileUri(`${item?.id}.mov`)).toBeNull();
    });

    test('keeps the original when the copy is larger', async () => {
        const app = await launchWithCompressedSize(2000);

        expect(app.getDraft(await app.createDraft([VIDEO]))?.media[0]?.file?.mimeType).toBe('video/quicktime');
    });

    test('uploads the original when compression fails', async () => {
        const videoCompressor = { compressVideo: async () => ({ status: 'failed', message: 'unsupported codec' }) as const };
        const app = await launchApp({ adapters: createTestAdapters({ videoCompressor }) });

        const draftId = await app.createDraft([VIDEO]);

        expect(app.getDraft(draftId)?.media[0]).toMatchObject({
            file: { mimeType: 'video/quicktime' },
            upload: { status: 'ready' },
        });
    });
});

describe('uploading', () => {
    test('succeeds on the third retry', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', 'network', { status: 503, code: 'service_unavailable' }, 'network');
        const draftId = await app.createDraft();

        await advanceTime(ALL_RETRIES_MS);

        expect(app.getUpload(draftId)?.status).toBe('ready');
    });

    test('fails after three retries and blocks submission', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', ...FOUR_FAILURES);
        const draftId = await app.createDraft();

        await advanceTime(ALL_RETRIES_MS * 10);

        const draft = app.getDraft(draftId);
        expect(app.server.countRequests('POST /media')).toBe(4);
        expect(draft && getIncompleteStep(draft)).toBe('media');
    });

    test('Retry uploads a failed item', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', ...FOUR_FAILURES);
        const draftId = await app.createDraft();
        await advanceTime(ALL_RETRIES_MS);

        await app.dispatch(retryUploads(draftId));
        await advanceTime();

        expect(app.getUpload(draftId)?.status).toBe('ready');
    });

    test('does not count a failure that going offline caused', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', 'network');
        const draftId = await app.createDraft();

        await app.setOnline(false);
        await advanceTime(ALL_RETRIES_MS);

        expect(app.getUpload(draftId)).toEqual({ status: 'uploading', failureCount: 0 });
        expect(app.server.countRequests('POST /media')).toBe(1);
    });

    test('retries an upload that makes no progress', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', 'stalled');
        const draftId = await app.createDraft();

        await advanceTime(60_000 + ALL_RETRIES_MS);

        expect(app.getUpload(draftId)?.status).toBe('ready');
    });

    test('keeps the screen awake until the upload ends', async () => {
        const adapters = createTestAdapters();
        const setKeepAwake = jest.spyOn(adapters.system, 'setKeepAwake');
        const app = await launchApp({ adapters });

        await app.createDraft();

        expect(setKeepAwake.mock.calls).toEqual([[false], [true], [false]]);
    });

    test('stores one upload when a response is lost', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', 'lost');
        await app.createDraft();

        await advanceTime(ALL_RETRIES_MS);

        expect(app.server.countRequests('POST /media')).toBe(2);
        expect(app.server.uploadsByKey.size).toBe(1);
    });

    test('does not retry a file that the server refuses', async () => {
        const app = await launchApp();
        app.server.injectFaults('POST /media', { status: 415, code: 'media_type_unsupported' });
        const draftId = await app.createDraft();

        await advanceTime(ALL_RETRIES_MS);

        expect(app.getUpload(draftId)).toEqual({ status: 'failed', code: 'media_type_unsupported' });
    });

    test('fails an item whose local file is gone', async () => {
        const app = await launchApp({ isOnline: false });
        const draftId = await app.createDraft();
        await app.adapters.fileStore.deleteFile(app.getDraft(draftId)?.media[0]?.file?.name ?? '');

        await app.setOnline(true);

        expect(app.getUpload(draftId)).toEqual({ status: 'failed', code: 'file_missing' });
    });
});

describe('conversion', () => {
    test.each([
        [{ status: 'ready' }, { status: 'ready' }],
        [
            { status: 'failed', failureCode: 'video_too_long' },
            { status: 'failed', code: 'video_too_long' },
        ],
    ])('polls through failed requests until the server reports %j', async (outcome, expectedUpload) => {
        const app = await launchApp();
        app.server.settings.uploadStatus = 'uploading';
        app.server.injectFaults('GET /media', ...FOUR_FAILURES);
        const draftId = await app.createDraft([VIDEO]);
        await advanceTime(ALL_RETRIES_MS);
        expect(app.getUpload(draftId)?.status).toBe('processing');

        app.server.uploadsByKey.forEach((upload) => Object.assign(upload, outcome));
        await advanceTime(ALL_RETRIES_MS);

        expect(app.getUpload(draftId)).toMatchObject(expectedUpload);
    });
});
