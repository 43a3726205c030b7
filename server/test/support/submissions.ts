import { beforeEach } from 'vitest';

import { offsetPosition } from '../../src/domain/index.ts';
import { AUSTIN, createAccount, createBallpark, createPins, createPlayer } from './factories.ts';
import type { TestServer } from './testServer.ts';
import { createPhotoId } from './uploads.ts';

const GAME_DATE = '2026-06-06';
export const WITNESS_PHONE = '+15125550199';

export function moveEast(position: { lat: number; lng: number }, eastM: number) {
    return offsetPosition(position, { eastM, northM: 0 });
}

/** A valid check-in, 50 m from home plate, at 3 pm on the day of the game. */
export function createCheckIn(overrides = {}) {
    return { ...moveEast(AUSTIN, 50), accuracyM: 10, capturedAt: '2026-06-06T20:00:00Z', ...overrides };
}

class SubmissionFixture {
    account: Awaited<ReturnType<typeof createAccount>>;
    player: Awaited<ReturnType<typeof createPlayer>>;
    /** A valid body for `POST /homeruns`. */
    input: ReturnType<typeof createPins> & {
        playerId: string;
        ballparkId: string;
        date: string;
        gameType: string;
        mediaIds: string[];
    };

    constructor(private readonly server: TestServer) {}

    async initialize() {
        this.server.setTime('2026-06-07T01:00:00Z');
        this.account = await createAccount(this.server);
        this.player = await createPlayer(this.server, this.account);
        this.input = {
            playerId: this.player.id,
            ballparkId: (await createBallpark(this.server)).id,
            date: GAME_DATE,
            gameType: 'game',
            ...createPins(AUSTIN, 220),
            mediaIds: [await createPhotoId(this.server, this.account)],
        };
    }

    postHomeRun(overrides = {}) {
        return this.server
            .request(this.account)
            .post('/homeruns')
            .send({ ...this.input, ...overrides });
    }

    async submitHomeRun(overrides = {}) {
        return (await this.postHomeRun(overrides).expect(201)).body;
    }

    putHomeRun(homeRunId: string, overrides = {}) {
        return this.server
            .request(this.account)
            .put(`/homeruns/${homeRunId}`)
            .send({ ...this.input, ...overrides });
    }

    postCheckIn(homeRunId: string, overrides = {}) {
        return this.server.request(this.account).post(`/homeruns/${homeRunId}/check-in`).send(createCheckIn(overrides));
    }

    postWitnessRequest(homeRunId: string, phone = WITNESS_PHONE) {
        return this.server.request(this.account).post(`/homeruns/${homeRunId}/witness-requests`).send({ phone });
    }

    async requestWitnessToken(homeRunId: string, phone = WITNESS_PHONE): Promise<string> {
        return (await this.postWitnessRequest(homeRunId, phone).expect(201)).body.token;
    }

    postConfirmation(token: string) {
        return this.server.request().post(`/witness/${token}/confirm`);
    }

    async confirmWitness(homeRunId: string) {
        await this.postConfirmation(await this.requestWitnessToken(homeRunId)).expect(200);
    }

    async getSubmission(homeRunId: string) {
        return (await this.server.request(this.account).get(`/submissions/${homeRunId}`).expect(200)).body;
    }
}

/** Gives each test an account with a player and a photo, at 8 pm in Austin on `GAME_DATE`. */
export function useSubmissionFixture(server: TestServer) {
    const fixture = new SubmissionFixture(server);
    beforeEach(() => fixture.initialize());
    return fixture;
}
