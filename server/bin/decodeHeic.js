// Usage: node decodeHeic.js INPUT_PATH OUTPUT_PATH
// heic-convert decodes synchronously for seconds, so the server runs it in this child process.
import { readFile, writeFile } from 'node:fs/promises';
import { argv } from 'node:process';

import convertHeic from 'heic-convert';

const [inputPath, outputPath] = argv.slice(2);
await writeFile(outputPath, await convertHeic({ buffer: await readFile(inputPath), format: 'JPEG', quality: 0.95 }));
