// Serves the exported browser preview on PORT. Every route of the app resolves to its single HTML page.
import path from 'node:path';

import express from 'express';

import { SERVER_DIRECTORY } from '../src/config/config.ts';

const exportDirectory = path.join(SERVER_DIRECTORY, '../dev/dist');

express()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }))
    .listen(Number(process.env.PORT), '127.0.0.1');
