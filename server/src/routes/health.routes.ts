import type { AppContext } from '../context.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerHealthRoutes({ router }: ApiRouter, { pool }: AppContext): void {
    router.get('/health/live', (_request, response) => {
        response.json({ status: 'live' });
    });
    router.get('/health/ready', async (_request, response) => {
        await pool.query('SELECT 1');
        response.json({ status: 'ready' });
    });
}
