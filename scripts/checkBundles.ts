// Exports the iOS and Android release bundles, and checks their sizes and that neither contains development code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_MB = 6;
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/testing|server\/(?!src\/domain\/)\w+)\//;

interface ExportMetadata {
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(fileName: string): Content {
    return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Content;
}

// The Hermes compiler has no Linux build for Arm. Sizes are then those of minified JavaScript.
const { values: options } = parseArgs({ options: { 'no-bytecode': { type: 'boolean' } } });
const bytecodeArguments = options['no-bytecode'] ? ['--no-bytecode'] : [];
runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments]);

for (const platform of PLATFORMS) {
    const { bundle } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB in ${path.extname(bundle)} format, ${sources.length} modules`);

    // Proves that FORBIDDEN_SOURCE is applied to paths of the form that it expects.
    assert.ok(sources.includes('/src/adapters/device/index.ts'), `${platform} source map lacks /src/adapters/device/index.ts`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    assert.deepEqual(forbiddenSources, [], `${platform} bundle contains development modules: ${forbiddenSources.join(', ')}`);
    if (!options['no-bytecode']) assert.ok(sizeMb <= MAX_BUNDLE_MB, `${platform} bundle exceeds MAX_BUNDLE_MB (${MAX_BUNDLE_MB})`);
}
