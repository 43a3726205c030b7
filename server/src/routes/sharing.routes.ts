import type { Router } from 'express';

import type { AppContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { type Notice, renderNotice, renderPage } from '../pages/renderPage.ts';
import { idSchema } from '../schemas/common.schemas.ts';
import { pageOperations } from '../schemas/pages.schemas.ts';
import { findHomeRunDetail } from '../services/leaderboards/homeRunDetail.service.ts';
import { consumeRateLimit, type RateLimit } from '../services/rateLimits.service.ts';
import { RenderQueue } from '../shareImage/RenderQueue.ts';
import { renderShareImage } from '../shareImage/renderShareImage.ts';
import { getClientAddress } from '../utils/clientAddress.ts';
import { hashToken } from '../utils/hash.ts';
import type { ApiRouter } from './apiRouter.ts';

export const SHARE_IMAGES_PER_ADDRESS: RateLimit = { name: 'shareImagesPerAddress', points: 120, durationS: 60 };
const MAX_PENDING_RENDER_COUNT = 40;

/** The same for a pending, hidden, deleted and unknown home run, so that the page reveals nothing. */
const UNAVAILABLE_NOTICE: Notice = {
    icon: 'ball',
    title: 'This home run isn’t available',
    message: 'It may be waiting for review, or it was taken down. Ask the person who shared it.',
};

export function registerSharingRoutes(api: ApiRouter, pageRouter: Router, context: AppContext): void {
    pageRouter.get('/h/:id', async ({ params }, response) => {
        const { data: id } = idSchema.safeParse(params.id);
        const homeRun = id && (await findHomeRunDetail(context, id));
        if (homeRun) renderPage(context, response, 'homeRun', { homeRun });
        else renderNotice(context, response.status(404), UNAVAILABLE_NOTICE);
    });

    const renderQueue = new RenderQueue(MAX_PENDING_RENDER_COUNT);
    api.handle(pageOperations.getShareImage, async ({ params, request, response }) => {
        const homeRun = await findHomeRunDetail(context, params.id);
        if (!homeRun) throw new ApiError('not_found', `No public home run has id ${params.id}`);

        // The tag comes from the image's inputs, so a revalidation checks visibility but renders nothing.
        const tileDirectory = context.config.MAP_TILE_DIRECTORY;
        response.set('ETag', `W/"${hashToken(JSON.stringify([homeRun, tileDirectory]))}"`);
        if (request.fresh) {
            response.status(304).end();
            return;
        }
        await consumeRateLimit(context, SHARE_IMAGES_PER_ADDRESS, getClientAddress(request));
        const image = await renderQueue.run(() => renderShareImage(homeRun, tileDirectory));
        // Web-based chat clients embed the image from their own origin.
        response.set('Cross-Origin-Resource-Policy', 'cross-origin').type('image/jpeg').send(image);
    });
}
