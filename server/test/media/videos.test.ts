import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { convertMedia } from '../../src/services/media/mediaConversion.service.ts';
import { createAccount } from '../support/factories.ts';
import { createVideo, LOCATION_TAG, rotateVideo, runFfprobe } from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';
import { downloadMedia, postMedia, uploadAndConvert, useFileListing } from '../support/uploads.ts';

const HEVC_ARGUMENTS = ['-c:v', 'libx265', '-tag:v', 'hvc1'];

const listFiles = useFileListing();
const server = useTestServer();
let account;

beforeEach(async () => {
    account = await createAccount(server);
});

async function convertVideo(bytes, variant = 'content') {
    return downloadMedia(server, account, await uploadAndConvert(server, account, bytes), variant);
}

async function getConvertedStreams(bytes) {
    return (await runFfprobe(await convertVideo(bytes))).streams;
}

function getHdrArguments(transfer) {
    const colorArguments = ['-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'];
    return [...HEVC_ARGUMENTS, '-pix_fmt', 'yuv420p10le', ...colorArguments];
}

test('a video is ready once its job has run', async () => {
    const { body } = await postMedia(server, account, await createVideo()).expect(201);
    expect(body).toMatchObject({ kind: 'video', status: 'uploading' });
    await server.runJobs();
    await server
        .request(account)
        .get(`/media/${body.id}`)
        .expect(200, { ...body, status: 'ready' });
});

test.each([
    ['H.264 in MP4', {}],
    ['HEVC with PCM sound in MOV', { extension: 'mov', outputArguments: [...HEVC_ARGUMENTS, '-c:a', 'pcm_s16le'] }],
    ['10-bit HLG', { outputArguments: getHdrArguments('arib-std-b67') }],
    ['10-bit PQ', { outputArguments: getHdrArguments('smpte2084') }],
    ['an odd frame size', { size: '65x33', outputArguments: ['-pix_fmt', 'yuv444p'] }],
])('%s becomes 8-bit BT.709 H.264 with AAC', async (_name, options) => {
    expect(await getConvertedStreams(await createVideo(options))).toMatchObject([
        { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709' },
        { codec_name: 'aac' },
    ]);
});

test('a silent video is converted', async () => {
    expect(await getConvertedStreams(await createVideo({ outputArguments: ['-an'] }))).toMatchObject([{ codec_name: 'h264' }]);
});

test('the rotation is applied to the pixels', async () => {
    const [video] = await getConvertedStreams(rotateVideo(await createVideo()));
    expect([video.width, video.height, video.side_data_list]).toEqual([32, 64, undefined]);
});

test('a large video is scaled to 1280 pixels', async () => {
    const [video] = await getConvertedStreams(await createVideo({ size: '1920x1080', durationS: 0.1 }));
    expect(video).toMatchObject({ width: 1280, height: 720 });
});

test('the index precedes the frames, so that playback starts before the download ends', async () => {
    const content = await convertVideo(await createVideo());
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
});

test('the location is removed', async () => {
    const original = await createVideo();
    expect(JSON.stringify(await runFfprobe(original))).toContain(LOCATION_TAG);
    expect(JSON.stringify(await runFfprobe(await convertVideo(original)))).not.toContain(LOCATION_TAG);
});

test('the poster is an upright JPEG', async () => {
    const poster = await convertVideo(rotateVideo(await createVideo()), 'thumbnail');
    expect(await sharp(poster).metadata()).toMatchObject({ format: 'jpeg', width: 32, height: 64 });
});

test('the original is not kept', async () => {
    const id = await uploadAndConvert(server, account, await createVideo());
    expect(await listFiles()).toEqual([`${id}.content`, `${id}.thumbnail`]);
});

test('a recording that ends a few frames after 60 s is accepted', async () => {
    await postMedia(server, account, await createVideo({ durationS: 60.3 })).expect(201);
});

test('a conversion that a shutdown interrupts is not marked as failed', async () => {
    const { body } = await postMedia(server, account, await createVideo()).expect(201);
    await expect(convertMedia(server.context, body.id, AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
    await server.runJobs();
    await server
        .request(account)
        .get(`/media/${body.id}`)
        .expect(200, { ...body, status: 'ready' });
});

test('a video whose frames cannot be decoded fails and leaves no file', async () => {
    const video = await createVideo();
    video.fill(0, video.indexOf('mdat') + 4, video.indexOf('moov') - 4);
    const id = await uploadAndConvert(server, account, video);
    const { body } = await server.request(account).get(`/media/${id}`).expect(200);
    expect(body).toMatchObject({ status: 'failed', failureCode: 'media_corrupt' });
    expect(await listFiles()).toEqual([]);
});
