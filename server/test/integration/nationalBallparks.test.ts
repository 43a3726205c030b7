import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { parseEnvironment, resolveUserPath } from '../../src/config/config.ts';
import { readBallparkFile } from '../../src/importer/readBallparkFile.ts';
import { importBallparkFile, loadStarterBallparks } from '../../src/services/ballparks/ballparkImport.service.ts';
import { useTestServer } from '../support/testServer.ts';

const { SAMPLE_DATA_DIRECTORY } = parseEnvironment(z.object({ SAMPLE_DATA_DIRECTORY: z.string() }), process.env);
const SAMPLE_STEP = 499;

describe('the national ballpark file', () => {
    const server = useTestServer({ keepData: true });
    const filePath = path.join(resolveUserPath(SAMPLE_DATA_DIRECTORY), 'ballparks.csv');
    let records;

    async function searchFirstFive(query) {
        const { body } = await server.request().get('/ballparks').query(query).expect(200);
        return body.items.slice(0, 5).map(({ name, city, state }) => `${name}, ${city}, ${state}`);
    }

    beforeAll(async () => {
        ({ records } = await readBallparkFile(filePath));
        await loadStarterBallparks(server.db);
        await importBallparkFile(server.db, filePath);
    });

    test('absorbs every starter ballpark', async () => {
        await loadStarterBallparks(server.db);
        const { rows } = await server.context.pool.query('SELECT count(*) FROM ballparks');
        expect(rows[0].count).toBe(records.length);
    });

    test.each([
        ['cooperstown dreams', /^Cooperstown Dreams/],
        ['memorial park houston', /^Memorial Park, Houston, TX/],
        ['ofallon city park', /^O'Fallon City Park/],
        ['canon city', /Cañon City, CO/],
        ['pattison prak sulphur', /^Pattison Park, Sulphur, LA/],
        ['Pattison Park, Sulphur, LA', /^Pattison Park, Sulphur, LA/],
    ])('"%s" gives a fitting ballpark in the first five', async (q, expectedPattern) => {
        expect(await searchFirstFive({ q })).toContainEqual(expect.stringMatching(expectedPattern));
    });

    test.each([
        ['its name, city and state', ({ name, city, state }) => ({ q: `${name}, ${city}, ${state}`.slice(0, 100) })],
        ['its position', ({ lat, lng }) => ({ lat, lng })],
        ['its first letter and position', ({ name, lat, lng }) => ({ q: name[0], lat, lng })],
        [
            'its name with a typo and its position',
            ({ name, lat, lng }) => ({ q: name.replace(/(\w{3})(\w)(\w)/, '$1$3$2'), lat, lng }),
        ],
    ])('an evenly spaced sample is found by %s', async (_description, createQuery) => {
        for (const record of records.filter((_record, index) => index % SAMPLE_STEP === 0)) {
            const query = createQuery(record);
            expect
                .soft(await searchFirstFive(query), JSON.stringify(query))
                .toContain(`${record.name}, ${record.city}, ${record.state}`);
        }
    });
});
