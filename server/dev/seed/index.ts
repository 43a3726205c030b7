import type { AppContext } from '../../src/context.ts';
import { withTemporaryDirectory } from '../../src/media/temporaryDirectory.ts';
import { DemoSeeder } from './DemoSeeder.ts';
import { addLeagueBallparks, addLeagueMembers } from './league.ts';
import { preparePhotos } from './photos.ts';
import { fillReviewQueues } from './reviewQueue.ts';
import { addCoachPlayers, addParentPlayers } from './testAccountPlayers.ts';

/** Fills an empty database with fictional data. Dates are relative to today; ids, names and distances come from fixed seeds. */
export function seedDemoData(context: AppContext): Promise<void> {
    return withTemporaryDirectory(async (directory) => {
        const seeder = new DemoSeeder(context, await preparePhotos(directory));
        const ballparks = await addLeagueBallparks(seeder);
        await addParentPlayers(seeder, ballparks);
        await addCoachPlayers(seeder, ballparks);
        await fillReviewQueues(seeder, await addLeagueMembers(seeder, ballparks));
    });
}
