import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { STATE_CODES } from '../src/domain/index.ts';
import { importBallparkFile, loadStarterBallparks } from '../src/services/ballparks/ballparkImport.service.ts';
import { useTestServer } from './support/testServer.ts';

const HEADER = 'source_id,name,latitude,longitude,state,city';
const OAK_PARK = 'a1,Oak Park,30.27,-97.75,TX,Austin';
const FENWAY_POSITION = { lat: 42.347, lng: -71.097 };

const server = useTestServer();

async function importContent(content: string | Buffer) {
    const filePath = path.join(server.context.config.MEDIA_DIRECTORY, 'ballparks.csv');
    await writeFile(filePath, content);
    return importBallparkFile(server.db, filePath);
}

function importRows(...rows: string[]) {
    return importContent([HEADER, ...rows].join('\n'));
}

function listBallparks() {
    return server.db.selectFrom('ballparks').select(['id', 'name', 'state']).orderBy('id').execute();
}

describe('import', () => {
    test('changes nothing when repeated', async () => {
        await importRows(OAK_PARK);
        expect(await importRows(OAK_PARK)).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 1 });
    });

    test('updates a changed row and keeps its id', async () => {
        await importRows(OAK_PARK);
        const [{ id }] = await listBallparks();
        await importRows(OAK_PARK.replace('Oak', 'Elm'));
        expect(await listBallparks()).toMatchObject([{ id, name: 'Elm Park' }]);
    });

    test('imports nothing from a file with one bad row', async () => {
        await expect(importRows(OAK_PARK, 'a2,Elm Park,north,-97.75,TX,Austin')).rejects.toThrow('line 3');
        expect(await listBallparks()).toEqual([]);
    });

    test('accepts a byte order mark', async () => {
        expect(await importContent(`\uFEFF${HEADER}\n${OAK_PARK}`)).toMatchObject({ addedCount: 1 });
    });

    test('refuses a legacy encoding instead of corrupting accents', async () => {
        const content = Buffer.from(`${HEADER}\n${OAK_PARK.replace('Oak', 'Cañon')}`, 'latin1');
        await expect(importContent(content)).rejects.toThrow('CSV UTF-8');
    });

    test('refuses a file without rows', async () => {
        await expect(importRows()).rejects.toThrow('the file has no ballparks');
    });
});

describe('starter list', () => {
    async function importAtFenway(name: string) {
        await importRows(`a1,${name},${FENWAY_POSITION.lat},${FENWAY_POSITION.lng},MA,Boston`);
    }

    async function searchFenway() {
        return (await server.request().get('/ballparks?q=fenway')).body.items;
    }

    test('covers every state and DC', async () => {
        await loadStarterBallparks(server.db);
        expect(new Set((await listBallparks()).map(({ state }) => state))).toEqual(new Set(STATE_CODES));
    });

    test('adds nothing at a restart after an import', async () => {
        await loadStarterBallparks(server.db);
        await importAtFenway('Fenway Park');
        const expectedBallparks = await listBallparks();
        await loadStarterBallparks(server.db);
        expect(await listBallparks()).toEqual(expectedBallparks);
    });

    test('keeps the id of a starter ballpark that an import replaces, and finds it by its former name', async () => {
        await loadStarterBallparks(server.db);
        const [{ id }] = await searchFenway();
        await importAtFenway('Jersey Street Grounds');
        expect(await searchFenway()).toMatchObject([{ id, name: 'Jersey Street Grounds', ...FENWAY_POSITION }]);
    });

    test('keeps a real name when the import has a generated one', async () => {
        await loadStarterBallparks(server.db);
        await importAtFenway('Baseball field in Boston');
        expect(await searchFenway()).toMatchObject([{ name: 'Fenway Park' }]);
    });
});
