import type { AppContext } from '../../src/context.ts';
import { withTemporaryDirectory } from '../../src/media/temporaryDirectory.ts';
import { DemoWorld } from './DemoWorld.ts';
import { addLeagueBallparks, addLeagueMembers } from './league.ts';
import { preparePhotos } from './photos.ts';
import { fillReviewQueues } from './reviewQueue.ts';
import { addCoachPlayers, addParentPlayers } from './testAccountPlayers.ts';

/** Fills an empty database with fictional data. Dates are relative to today; ids, names and distances come from fixed seeds. */
export function seedDemoData(context: AppContext): Promise<void> {
    return withTemporaryDirectory(async (directory) => {
        const world = new DemoWorld(context, await preparePhotos(directory));
        const ballparks = await addLeagueBallparks(world);
        await addParentPlayers(world, ballparks);
        await addCoachPlayers(world, ballparks);
        await fillReviewQueues(world, await addLeagueMembers(world, ballparks));
    });
}
