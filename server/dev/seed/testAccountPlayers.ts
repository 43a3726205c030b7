import type { StateCode } from '../../src/domain/index.ts';
import type { BallparkRow } from '../../src/services/ballparks/ballparks.service.ts';
import { hideHomeRun, rejectHomeRun } from '../../src/services/status.service.ts';
import { requestWitness } from '../../src/services/submissions/witnessLinks.service.ts';
import { createRegisteredAccount, TEST_ACCOUNTS } from '../testAccounts.ts';
import type { DemoPlayer, DemoSeeder, HomeRunSpec } from './DemoSeeder.ts';
import { Random } from './random.ts';

const WITNESS_PHONE = '+12025550188';
const VERIFIED = { isCheckedIn: true, isWitnessed: true };

type CareerEntry = [daysAgo: number, distanceFt: number, state: StateCode, details?: Partial<HomeRunSpec>];

const SAM_CAREER: CareerEntry[] = [
    [236, 188, 'TX'],
    [215, 201, 'TX', { gameType: 'practice' }],
    [194, 197, 'TX', VERIFIED],
    [173, 216, 'OK', VERIFIED],
    [173, 224, 'OK', { ...VERIFIED, photoCount: 2 }],
    [145, 219, 'TX', { gameType: 'practice' }],
    [117, 238, 'LA', VERIFIED],
    [96, 233, 'TX'],
    [68, 251, 'FL', { ...VERIFIED, photoCount: 2 }],
    [47, 246, 'TX', { isCheckedIn: true }],
    [26, 262, 'TX', { gameType: 'practice' }],
    [8, 271, 'TX', VERIFIED],
    [8, 258, 'TX', VERIFIED],
    [3, 304, 'TX', { ...VERIFIED, photoCount: 3 }],
];

const MIA_CAREER: CareerEntry[] = [
    [75, 131, 'TX'],
    [40, 148, 'TX', { gameType: 'practice' }],
    [5, 176, 'TX', VERIFIED],
];

const COACH_ROSTER = [
    { firstName: 'Mateo', lastName: 'García', age: 12, distancesFt: [241, 266, 259, 287, 309] },
    { firstName: 'Zoë', lastName: "O'Brien", age: 12, distancesFt: [214, 236, 262] },
    { firstName: 'Elly', lastName: 'de la Cruz', age: 13, distancesFt: [268, 301] },
    { firstName: 'Jaylen', lastName: 'Walker', age: 11, distancesFt: [] },
];

function findBallpark(ballparks: BallparkRow[], state: StateCode): BallparkRow {
    return ballparks.find((ballpark) => ballpark.state === state) as BallparkRow;
}

async function addCareer(seeder: DemoSeeder, player: DemoPlayer, ballparks: BallparkRow[], career: CareerEntry[]): Promise<void> {
    const random = new Random(`career-${player.id}`);
    for (const [daysAgo, distanceFt, state, details] of career) {
        await seeder.addApprovedHomeRun(random, player, {
            daysAgo,
            distanceFt,
            ballpark: findBallpark(ballparks, state),
            ...details,
        });
    }
}

/** Two children, with a submission in every status. Approving Sam's pending home run earns a card. */
export async function addParentPlayers(seeder: DemoSeeder, ballparks: BallparkRow[]): Promise<void> {
    const { context } = seeder;
    const random = new Random('parent');
    const account = await createRegisteredAccount(context.db, TEST_ACCOUNTS.parent);
    const family = { lastName: 'Rivera', homeState: 'TX' } as const;
    const sam = await seeder.addPlayer(random, account.id, { ...family, firstName: 'Sam', birthYear: seeder.getBirthYear(12) });
    const mia = await seeder.addPlayer(random, account.id, { ...family, firstName: 'Mia', birthYear: seeder.getBirthYear(9) });
    await addCareer(seeder, sam, ballparks, SAM_CAREER);
    await addCareer(seeder, mia, ballparks, MIA_CAREER);

    const ballpark = findBallpark(ballparks, 'TX');
    const hidden = await seeder.addApprovedHomeRun(random, mia, { ballpark, distanceFt: 139, daysAgo: 4 });
    await context.db.transaction().execute((transaction) => hideHomeRun(transaction, hidden.id));
    const rejected = await seeder.addPendingHomeRun(random, sam, { ballpark, distanceFt: 341, daysAgo: 2 });
    await context.db
        .transaction()
        .execute((transaction) => rejectHomeRun(transaction, rejected.id, 'The landing pin includes the roll.'));
    const pending = await seeder.addPendingHomeRun(random, sam, {
        ballpark,
        distanceFt: 283,
        daysAgo: 1,
        isCheckedIn: true,
        photoCount: 2,
    });
    await requestWitness(context, { ...account, sessionId: '' }, pending.id, WITNESS_PHONE);
}

/** A roster of four, one of them still waiting for a first approval. */
export async function addCoachPlayers(seeder: DemoSeeder, ballparks: BallparkRow[]): Promise<void> {
    const random = new Random('coach');
    const account = await createRegisteredAccount(seeder.context.db, TEST_ACCOUNTS.coach);
    for (const { age, distancesFt, ...name } of COACH_ROSTER) {
        const player = await seeder.addPlayer(random, account.id, {
            ...name,
            homeState: 'GA',
            birthYear: seeder.getBirthYear(age),
        });
        const career = distancesFt.map((distanceFt, index): CareerEntry => [
            4 + (distancesFt.length - 1 - index) * 21,
            distanceFt,
            'GA',
            VERIFIED,
        ]);
        await addCareer(seeder, player, ballparks, career);
        if (career.length === 0) {
            await seeder.addPendingHomeRun(random, player, {
                ballpark: findBallpark(ballparks, 'GA'),
                distanceFt: 212,
                daysAgo: 2,
            });
        }
    }
}
