import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { MAX_VIDEO_DURATION_S } from '../../domain';
import { catchFailure } from '../catchFailure';
import type { MediaKind, MediaPicker, PickedMedia, PickResult } from '../types';

const MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;
const MIME_PATTERNS = { photo: 'image/*', video: 'video/*' };
// Only fills the upload's part header: the server detects the real type from the bytes.
const DEFAULT_MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
const VIDEO_EXTENSION = /\.(mp4|m4v|mov)$/i;

function convertImageAsset(asset: ImagePicker.ImagePickerAsset): PickedMedia {
    const kind: MediaKind = asset.type === 'video' ? 'video' : 'photo';
    return {
        uri: asset.uri,
        kind,
        mimeType: asset.mimeType ?? DEFAULT_MIME_TYPES[kind],
        bytes: asset.fileSize ?? null,
        durationS: asset.duration ? asset.duration / 1000 : null,
    };
}

function convertDocumentAsset(asset: DocumentPicker.DocumentPickerAsset): PickedMedia {
    const kind: MediaKind = asset.mimeType?.startsWith('video/') || VIDEO_EXTENSION.test(asset.name) ? 'video' : 'photo';
    return {
        uri: asset.uri,
        kind,
        mimeType: asset.mimeType ?? DEFAULT_MIME_TYPES[kind],
        bytes: asset.size ?? null,
        durationS: null,
    };
}

function convertImageResult(result: ImagePicker.ImagePickerResult): PickResult {
    return result.canceled ? { status: 'cancelled' } : { status: 'picked', items: result.assets.map(convertImageAsset) };
}

export const mediaPicker: MediaPicker = {
    captureWithCamera: (kind) =>
        catchFailure(async () => {
            const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
            if (!granted) return { status: 'denied', canAskAgain };
            return convertImageResult(
                await ImagePicker.launchCameraAsync({ mediaTypes: [MEDIA_TYPES[kind]], videoMaxDuration: MAX_VIDEO_DURATION_S })
            );
        }),

    // The system picker runs in its own process and needs no permission.
    pickFromLibrary: ({ kinds, maxCount }) =>
        catchFailure(async () =>
            convertImageResult(
                await ImagePicker.launchImageLibraryAsync({
                    mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
                    allowsMultipleSelection: maxCount > 1,
                    selectionLimit: maxCount,
                    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
                    shouldDownloadFromNetwork: true,
                })
            )
        ),

    pickFromFiles: ({ kinds, maxCount }) =>
        catchFailure(async () => {
            const result = await DocumentPicker.getDocumentAsync({
                type: kinds.map((kind) => MIME_PATTERNS[kind]),
                multiple: maxCount > 1,
            });
            return result.canceled ? { status: 'cancelled' } : { status: 'picked', items: result.assets.map(convertDocumentAsset) };
        }),

    getPendingResult: () =>
        catchFailure(async () => {
            const result = await ImagePicker.getPendingResultAsync();
            if (!result) return { status: 'cancelled' };
            return 'code' in result ? { status: 'failed', message: result.message } : convertImageResult(result);
        }),
};
