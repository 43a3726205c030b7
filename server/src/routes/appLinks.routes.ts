import type { Router } from 'express';

import type { AppContext } from '../context.ts';

/** Lets iOS and Android open shared links in the app. A file is served only once its variables are set. */
export function registerAppLinkRoutes(router: Router, { config }: AppContext): void {
    const { APPLE_TEAM_ID, IOS_BUNDLE_IDENTIFIER, ANDROID_PACKAGE, ANDROID_CERTIFICATE_FINGERPRINTS } = config;
    if (APPLE_TEAM_ID) {
        const components = [{ '/': '/h/*/image.jpg', exclude: true }, { '/': '/h/*' }];
        router.get('/.well-known/apple-app-site-association', (_request, response) => {
            response.json({ applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${IOS_BUNDLE_IDENTIFIER}`], components }] } });
        });
    }
    if (ANDROID_CERTIFICATE_FINGERPRINTS) {
        const target = {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        };
        router.get('/.well-known/assetlinks.json', (_request, response) => {
            response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
        });
    }
}
