import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const NAVY = '#0B1F3A';
const AMBER = '#F5A623';

const DEFAULT_APP_ID = 'app.bigfly';
// Without any key, iOS omits the Google Maps library and Android crashes. With a wrong one, the map is only blank.
const PLACEHOLDER_MAPS_KEY = 'not-configured';

const mapsKeySchema = z.string({ error: 'must be a Google Maps SDK key' });

const releaseSchema = z.object({
    API_URL: z.url({ protocol: /^https$/, error: 'must be the https:// address of the server' }),
    GOOGLE_MAPS_IOS_API_KEY: mapsKeySchema,
    GOOGLE_MAPS_ANDROID_API_KEY: mapsKeySchema,
});

const developmentSchema = z.object({
    API_URL: z.url({ protocol: /^https?$/, error: 'must be the http:// or https:// address of the server' }).optional(),
    GOOGLE_MAPS_IOS_API_KEY: mapsKeySchema.default(PLACEHOLDER_MAPS_KEY),
    GOOGLE_MAPS_ANDROID_API_KEY: mapsKeySchema.default(PLACEHOLDER_MAPS_KEY),
});

function readEnvironment(isRelease: boolean): z.infer<typeof developmentSchema> {
    const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value?.trim()));
    const { data, error } = (isRelease ? releaseSchema : developmentSchema).safeParse(variables);
    if (!error) return data;
    const problems = error.issues.map(({ path, message }) => `\n  ${path.join('.')} ${message}`).join('');
    throw new Error(
        `Invalid environment for a ${isRelease ? 'release' : 'development'} build (see docs/phone-builds.md):${problems}`
    );
}

export default function createConfig(): ExpoConfig {
    // Expo CLI sets this whenever it bundles for a release.
    const isRelease = process.env.NODE_ENV === 'production';
    const environment = readEnvironment(isRelease);
    // The server that answers the API also serves the shared links and their /.well-known files.
    const linkHost = environment.API_URL?.startsWith('https:') ? new URL(environment.API_URL).hostname : undefined;

    return {
        name: 'Big Fly',
        slug: 'bigfly',
        scheme: 'bigfly',
        version: '1.0.0',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: './assets/icon.png',
        // The root view shows between the splash screen and the first screen, and is otherwise white.
        backgroundColor: NAVY,
        extra: { apiUrl: environment.API_URL },
        ios: {
            bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || DEFAULT_APP_ID,
            associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
            config: { usesNonExemptEncryption: false },
            // Without this text, "Save Image" in the share sheet is unavailable.
            infoPlist: {
                NSPhotoLibraryAddUsageDescription: 'Big Fly saves a home run image to your photos when you choose Save Image.',
            },
        },
        android: {
            package: process.env.ANDROID_PACKAGE || DEFAULT_APP_ID,
            googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
            // Drafts hold children's photos, which must not be copied to a Google account.
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/monochrome-icon.png',
                backgroundColor: NAVY,
            },
            // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
            blockedPermissions: [
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.RECEIVE_BOOT_COMPLETED',
                'android.permission.RECORD_AUDIO',
                'android.permission.SYSTEM_ALERT_WINDOW',
            ],
            intentFilters: linkHost
                ? [
                      {
                          action: 'VIEW',
                          autoVerify: true,
                          category: ['BROWSABLE', 'DEFAULT'],
                          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/h/' }],
                      },
                  ]
                : undefined,
        },
        plugins: [
            'expo-router',
            'expo-font',
            'expo-image',
            'expo-video',
            '@react-native-community/datetimepicker',
            ['expo-dev-client', { addGeneratedScheme: !isRelease }],
            ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY }],
            ['expo-secure-store', { faceIDPermission: false }],
            [
                'react-native-maps',
                {
                    iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
                    androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
                },
            ],
            [
                'expo-image-picker',
                {
                    cameraPermission: 'Big Fly uses the camera to take the photos or video that you submit with a home run.',
                    microphonePermission:
                        'Big Fly uses the microphone to record sound in the video that you submit with a home run.',
                    photosPermission: 'Big Fly uses the photos or video that you choose to submit with a home run.',
                },
            ],
            [
                'expo-location',
                {
                    locationWhenInUsePermission:
                        'Big Fly uses your location to list nearby ballparks and to check you in at the field. It is never shown to anyone.',
                    locationAlwaysAndWhenInUsePermission: false,
                    locationAlwaysPermission: false,
                    motionUsagePermission: false,
                },
            ],
            [
                'expo-notifications',
                {
                    icon: './assets/notification-icon.png',
                    color: AMBER,
                    defaultChannel: 'home-runs',
                    mode: isRelease ? 'production' : 'development',
                },
            ],
        ],
    };
}
