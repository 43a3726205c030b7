import { type Division, getDivision, getSeasonYear, offsetPosition, type StateCode } from '../../src/domain/index.ts';
import { readBallparkFile } from '../../src/importer/readBallparkFile.ts';
import { STARTER_FILE } from '../../src/services/ballparks/ballparkImport.service.ts';
import type { BallparkRow } from '../../src/services/ballparks/ballparks.service.ts';
import { createRegisteredAccount } from '../testAccounts.ts';
import type { DemoHomeRun, DemoPlayer, DemoSeeder } from './DemoSeeder.ts';
import { BALLPARK_PREFIXES, BALLPARK_SUFFIXES, FIRST_NAMES, LAST_NAMES } from './names.ts';
import { Random } from './random.ts';

const PLAYER_COUNTS_BY_AGE = { 8: 14, 9: 16, 10: 26, 11: 20, 12: 72, 13: 20, 14: 18 };
const DISTANCE_RANGES_FT: Record<Division, [min: number, max: number]> = {
    '8U': [112, 196],
    '9U': [130, 218],
    '10U': [150, 244],
    '11U': [172, 272],
    '12U': [192, 304],
    '13U': [222, 332],
    '14U': [246, 366],
};
/** Half of the players live here, so that these states have full leaderboards. */
const LARGE_STATES: StateCode[] = ['TX', 'TX', 'TX', 'CA', 'CA', 'FL', 'FL', 'GA'];
const CONCURRENCY = 4;

export interface LeagueMember {
    player: DemoPlayer;
    ballpark: BallparkRow;
    homeRuns: DemoHomeRun[];
}

/** Fictional youth fields, each near a starter ballpark: one per state, and several in the large states. */
export async function addLeagueBallparks(seeder: DemoSeeder): Promise<BallparkRow[]> {
    const random = new Random('ballparks');
    const { records } = await readBallparkFile(STARTER_FILE);
    const sites = records.filter(({ state }, index) => LARGE_STATES.includes(state) || records[index - 1]?.state !== state);
    return seeder.addBallparks(
        sites.map((site, index) => ({
            id: random.drawUuid(),
            name: `${BALLPARK_PREFIXES[index % BALLPARK_PREFIXES.length]} ${BALLPARK_SUFFIXES[index % BALLPARK_SUFFIXES.length]}`,
            city: site.city,
            state: site.state,
            ...offsetPosition(site, { eastM: 0, northM: 900 }),
        }))
    );
}

async function addLeagueMember(seeder: DemoSeeder, ballparks: BallparkRow[], index: number, age: number): Promise<LeagueMember> {
    const random = new Random(`member-${index}`);
    const homeState = random.drawBoolean(0.5) ? random.drawItem(LARGE_STATES) : random.drawItem(ballparks).state;
    const homeBallpark = random.drawItem(ballparks.filter(({ state }) => state === homeState));
    // Skewed toward today, so that the current season has players even in January.
    const latestDaysAgo = 1 + Math.floor(150 * random.drawNumber() ** 2);
    const account = await createRegisteredAccount(seeder.context.db, { phone: `+1303555${2000 + index}` });
    const player = await seeder.addPlayer(random, account.id, {
        firstName: FIRST_NAMES[(index * 7) % FIRST_NAMES.length] as string,
        lastName: random.drawItem(LAST_NAMES),
        birthYear: seeder.getBirthYear(age, latestDaysAgo),
        homeState,
    });

    const strength = random.drawNumber();
    const homeRunCount = random.drawInteger(1, 3) + (strength > 0.75 ? random.drawInteger(2, 6) : 0);
    const homeRuns: DemoHomeRun[] = [];
    for (let remainingCount = homeRunCount - 1; remainingCount >= 0; remainingCount--) {
        const daysAgo = latestDaysAgo + Math.floor(remainingCount * 0.8) * 13;
        const [minFt, maxFt] = DISTANCE_RANGES_FT[getDivision(player, getSeasonYear(seeder.getPastDate(daysAgo)))];
        const isVerified = random.drawBoolean(0.3 + 0.3 * strength);
        homeRuns.push(
            await seeder.addApprovedHomeRun(random, player, {
                ballpark: remainingCount > 1 && random.drawBoolean(0.3) ? random.drawItem(ballparks) : homeBallpark,
                distanceFt: Math.round(minFt + (maxFt - minFt) * (0.45 * strength + 0.55 * random.drawNumber() ** 1.5)),
                daysAgo,
                gameType: random.drawBoolean(0.68) ? 'game' : 'practice',
                isCheckedIn: isVerified,
                isWitnessed: isVerified,
                photoCount: random.drawBoolean(0.2) ? 3 : 1,
            })
        );
    }
    return { player, ballpark: homeBallpark, homeRuns };
}

/** Fills every division with players and approved home runs. Each member has its own generator, so their order is irrelevant. */
export async function addLeagueMembers(seeder: DemoSeeder, ballparks: BallparkRow[]): Promise<LeagueMember[]> {
    const ages = Object.entries(PLAYER_COUNTS_BY_AGE).flatMap(([age, count]) => Array<number>(count).fill(Number(age)));
    const members: LeagueMember[] = [];
    const remainingAges = ages.entries();
    await Promise.all(
        Array.from({ length: CONCURRENCY }, async () => {
            for (const [index, age] of remainingAges) members[index] = await addLeagueMember(seeder, ballparks, index, age);
        })
    );
    return members;
}
