import type { AppContext } from '../../src/context.ts';

export async function seedDemoData(context: AppContext): Promise<void> {}
