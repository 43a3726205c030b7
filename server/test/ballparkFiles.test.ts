import { describe, expect, test } from 'vitest';

import { parseCsv } from '../src/importer/parseCsv.ts';
import { parseGeoJson } from '../src/importer/parseGeoJson.ts';

const HEADER = 'source_id,name,latitude,longitude,state,city';
const ROW = 'a1,Oak Park,30.27,-97.75,TX,Austin';
const RECORD = { sourceId: 'a1', name: 'Oak Park', lat: 30.27, lng: -97.75, state: 'TX', city: 'Austin' };

describe('CSV', () => {
    test.each([
        ['CRLF and blank rows', `${HEADER}\r\n\r\n,,,,,\r\n${ROW}\r\n`],
        ['header case and spaces', `Source ID, Name, LATITUDE, Longitude, State, City\n${ROW}`],
        ['a title above the header', `Fields; 2026\n\n${HEADER}\n${ROW}`],
        ['semicolons and decimal commas', `${HEADER.replaceAll(',', ';')}\na1;Oak Park;30,27;-97,75;TX;Austin`],
        ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
        [
            'other and reordered columns',
            'city,kind,state,longitude,latitude,name,source_id\nAustin,park,TX,-97.75,30.27,Oak Park,a1',
        ],
        ['a state name', `${HEADER}\n${ROW.replace('TX', 'texas')}`],
        ['a repeated row', `${HEADER}\n${ROW}\n${ROW}`],
    ])('reads %s', (_description, text) => {
        expect(parseCsv(text).records).toEqual([RECORD]);
    });

    test.each([
        ['a2,,30.27,-97.75,TX,Austin', 'line 4: name "" must not be empty'],
        ['a2,Elm,,-97.75,TX,Austin', 'line 4: latitude "" must be decimal degrees'],
        ['a2,Elm,-97.75,30.27,TX,Austin', 'line 4: latitude "-97.75" must be decimal degrees from -90 to 90'],
        ['a2,Elm,30.27,97.75,TX,Austin', 'line 4: latitude 30.27, longitude 97.75 is not in state TX'],
        ['a2,Elm,30.27,-97.75,ZZ,Austin', 'line 4: state "ZZ" must be the code or name'],
        ['a2,Elm, North,30.27,-97.75,TX,Austin', 'line 4: found 7 values for 6 columns'],
        ['a1,Elm,30.27,-97.75,TX,Austin', 'line 4: source_id "a1" has other values on line 2'],
        ['1.37E+11,Elm,30.27,-97.75,TX,Austin', 'was rounded by a spreadsheet'],
        ['a2,"Elm,30.27,-97.75,TX,Austin', /Quote Not Closed.*line 4/],
    ])('reports the row %s', (row, expectedMessage) => {
        expect(() => parseCsv(`${HEADER}\n${ROW}\n\n${row}`)).toThrow(expectedMessage);
    });

    test('names a missing column', () => {
        expect(() => parseCsv('source_id,name,longitude,state,city')).toThrow('one column "latitude", found 0');
    });
});

describe('GeoJSON', () => {
    const ring = [
        [-97.751, 30.269],
        [-97.749, 30.269],
        [-97.749, 30.271],
        [-97.751, 30.269],
    ];

    function createPitch({ id = undefined, tags = {}, geometry = { type: 'Polygon', coordinates: [ring] } as object } = {}) {
        return { type: 'Feature', id, properties: { leisure: 'pitch', sport: 'baseball', ...tags }, geometry };
    }

    function parseFeatures(...features) {
        return parseGeoJson(JSON.stringify({ type: 'FeatureCollection', features }));
    }

    test('takes the center of a pitch and derives its state', () => {
        const pitch = createPitch({ id: 'way/7', tags: { name: 'Oak Park', 'addr:city': 'Austin' } });
        expect(parseFeatures(pitch).records).toEqual([{ ...RECORD, sourceId: 'osm:way/7' }]);
    });

    test.each([
        [{ tags: { '@id': 'way/7' } }, 'osm:way/7'],
        [{ tags: { '@type': 'way', '@id': 7 } }, 'osm:way/7'],
        [{ id: 'n7' }, 'osm:node/7'],
        [{ id: 'a14' }, 'osm:way/7'],
        [{ id: 'a15' }, 'osm:relation/7'],
        [{}, 'osm:position/30.27,-97.75'],
    ])('reads the id of %j as %s', (fields, expectedId) => {
        expect(parseFeatures(createPitch(fields)).records[0].sourceId).toBe(expectedId);
    });

    test('merges the line and the area that osmium writes for one way', () => {
        const line = createPitch({ id: 'w7', geometry: { type: 'LineString', coordinates: ring } });
        const area = createPitch({ id: 'a14', geometry: { type: 'MultiPolygon', coordinates: [[ring]] } });
        expect(parseFeatures(line, area).records).toHaveLength(1);
    });

    test('names an unnamed pitch after the nearest town', () => {
        const createTown = (name, lat) => ({ properties: { place: 'town', name }, geometry: { coordinates: [-97.75, lat] } });
        const { records } = parseFeatures(createTown('Farther', 30.2), createTown('Nearer', 30.31), createPitch());
        expect(records).toMatchObject([{ name: 'Baseball field in Nearer', city: 'Nearer' }]);
    });

    test('ignores other sports', () => {
        expect(parseFeatures(createPitch({ tags: { sport: 'soccer' } })).records).toEqual([]);
    });

    test('skips and counts fields outside the US', () => {
        const toronto = createPitch({ geometry: { type: 'Point', coordinates: [-79.39, 43.75] } });
        expect(parseFeatures(toronto)).toEqual({ records: [], notices: ['Skipped 1 fields outside the 50 states and DC'] });
    });

    test('reads a text sequence', () => {
        const text = ['w1', 'w2'].map((id) => `\u001e${JSON.stringify(createPitch({ id }))}\n`).join('');
        expect(parseGeoJson(text).records).toHaveLength(2);
    });

    test('reports the number of a feature with projected coordinates', () => {
        const projected = createPitch({ geometry: { type: 'Point', coordinates: [-10881480, 3538300] } });
        expect(() => parseFeatures(createPitch(), projected)).toThrow('feature 2: geometry.coordinates');
    });

    test('explains that raw Overpass output is not GeoJSON', () => {
        expect(() => parseGeoJson('{"elements": []}')).toThrow('export it as GeoJSON');
    });
});
