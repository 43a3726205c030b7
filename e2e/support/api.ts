import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import { TEST_PHONES } from '../../dev/testLogins';
import { FEET_PER_METER, getLocalDate, offsetPosition } from '../../src/domain';
import type {
    Account,
    Ballpark,
    CardReveal,
    NewHomeRun,
    OwnPlayer,
    PlayerInput,
    Submission,
    Upload,
} from '../../src/state/api/api.generated';
import { API_URL } from './environment';
import { createPhone, createPhotoFile } from './testData';

export interface Session {
    token: string;
    account: Account;
}

interface HomeRunOptions extends Partial<NewHomeRun> {
    playerId: string;
    distanceFt?: number;
    /** Defaults to a Texas ballpark. */
    ballpark?: Ballpark;
}

/** Arranges test data through the real API. */
export class TestApi {
    constructor(private readonly request: APIRequestContext) {}

    /** Sends a request and returns its JSON body. Throws on any status other than 2xx. */
    async send<Body>(session: Session | null, method: string, path: string, options: { data?: object; multipart?: object } = {}) {
        const headers = { 'Idempotency-Key': randomUUID(), ...(session && { Authorization: `Bearer ${session.token}` }) };
        const response = await this.request.fetch(API_URL + path, { method, headers, failOnStatusCode: true, ...options });
        return (response.status() === 204 ? undefined : await response.json()) as Body;
    }

    /** A session of the registered account with `phone`, which is created when absent. */
    createSession(phone = createPhone()) {
        return this.send<Session>(null, 'POST', '/dev/sessions', { data: { phone } });
    }

    createReviewerSession() {
        return this.createSession(TEST_PHONES.reviewer);
    }

    /** The code in the latest text that the fake gateway sent to `phone`. */
    async getSignInCode(phone: string) {
        const { items } = await this.send<{ items: { phone: string; body: string }[] }>(null, 'GET', '/dev/sms');
        const code = items.findLast((message) => message.phone === phone)?.body.match(/\d{6}/)?.[0];
        if (!code) throw new Error(`No sign-in code was sent to ${phone}`);
        return code;
    }

    /** Defaults to Sam Rivera, 12U, of Texas. */
    createPlayer(session: Session, fields: Partial<PlayerInput> = {}) {
        const defaults = { firstName: 'Sam', lastName: 'Rivera', birthYear: new Date().getFullYear() - 12, homeState: 'TX' };
        return this.send<OwnPlayer>(session, 'POST', '/players', { data: { ...defaults, consentConfirmed: true, ...fields } });
    }

    async findBallpark(query = 'texas') {
        const { items } = await this.send<{ items: Ballpark[] }>(null, 'GET', `/ballparks?q=${encodeURIComponent(query)}`);
        if (!items[0]) throw new Error(`No ballpark matches "${query}"`);
        return items[0];
    }

    /** Resolves to the media id once the photo is ready to attach. */
    async uploadPhoto(session: Session) {
        const { id } = await this.send<Upload>(session, 'POST', '/media', { multipart: { file: createPhotoFile() } });
        await expect.poll(async () => (await this.send<Upload>(session, 'GET', `/media/${id}`)).status).toBe('ready');
        return id;
    }

    /** Defaults to a 250 ft game home run with one photo, dated today in Hawaii, which is not in the future in any state. */
    async submitHomeRun(session: Session, { distanceFt = 250, ballpark, ...fields }: HomeRunOptions) {
        const plate = ballpark ?? (await this.findBallpark());
        const landing = offsetPosition(plate, { eastM: 0, northM: distanceFt / FEET_PER_METER });
        const data = {
            ballparkId: plate.id,
            date: getLocalDate(new Date(), 'Pacific/Honolulu'),
            gameType: 'game',
            plateLat: plate.lat,
            plateLng: plate.lng,
            landLat: landing.lat,
            landLng: landing.lng,
            mediaIds: fields.mediaIds ?? [await this.uploadPhoto(session)],
            ...fields,
        };
        return this.send<Submission>(session, 'POST', '/homeruns', { data });
    }

    async approveHomeRun({ id, revision }: Pick<Submission, 'id' | 'revision'>) {
        await this.send(await this.createReviewerSession(), 'POST', `/review/homeruns/${id}/approve`, { data: { revision } });
    }

    async rejectHomeRun({ id, revision }: Pick<Submission, 'id' | 'revision'>, reason: string) {
        await this.send(await this.createReviewerSession(), 'POST', `/review/homeruns/${id}/reject`, {
            data: { revision, reason },
        });
    }

    async createApprovedHomeRun(session: Session, options: HomeRunOptions) {
        const submission = await this.submitHomeRun(session, options);
        await this.approveHomeRun(submission);
        return submission;
    }

    /** Marks every earned card as seen, so that no reveal covers the app. */
    async dismissCardReveals(session: Session) {
        const { items } = await this.send<{ items: CardReveal[] }>(session, 'GET', '/card-reveals');
        if (items.length > 0) await this.send(session, 'POST', '/card-reveals', { data: { items } });
    }
}
