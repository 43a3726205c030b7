import { offsetPosition } from '../../src/domain/index.ts';
import type { ReportInput } from '../../src/schemas/safety.schemas.ts';
import { updatePlayer } from '../../src/services/players/players.service.ts';
import { createRemovalRequest } from '../../src/services/safety/removalRequests.service.ts';
import { createReport } from '../../src/services/safety/reports.service.ts';
import type { DemoHomeRun, DemoSeeder, HomeRunSpec } from './DemoSeeder.ts';
import type { LeagueMember } from './league.ts';
import { Random } from './random.ts';

/** Each entry goes to another 12U player. Together they raise most review flags. */
const PENDING_HOME_RUNS: Omit<HomeRunSpec, 'ballpark'>[] = [
    { daysAgo: 6, distanceFt: 322, isCheckedIn: true, isWitnessed: true, photoCount: 3 },
    { daysAgo: 5, distanceFt: 226, isCheckedIn: true, photoCount: 2 },
    { daysAgo: 5, distanceFt: 247, pinSource: 'grid' },
    { daysAgo: 4, distanceFt: 208, gameType: 'practice' },
    { daysAgo: 3, distanceFt: 396 },
    { daysAgo: 3, distanceFt: 231, isCheckedIn: true, isWitnessed: true },
    { daysAgo: 2, distanceFt: 219, photoCount: 4 },
];

/** Hands out each member at most once, starting with those nearest to 12U. */
function createMemberPicker(seeder: DemoSeeder, members: LeagueMember[]): () => LeagueMember & { homeRun: DemoHomeRun } {
    const getAgeDifference = ({ player }: LeagueMember): number => Math.abs(player.birthYear - seeder.getBirthYear(12));
    const candidates = members.toSorted((first, second) => getAgeDifference(second) - getAgeDifference(first));
    return () => {
        const member = candidates.pop();
        const homeRun = member?.homeRuns[0];
        if (!member || !homeRun) throw new Error('The demo league has too few members for the review queue');
        return { ...member, homeRun };
    };
}

/** Pending home runs, a new ballpark, a name change, reports and a removal request. */
export async function fillReviewQueues(seeder: DemoSeeder, members: LeagueMember[]): Promise<void> {
    const { context } = seeder;
    const random = new Random('review');
    const pickMember = createMemberPicker(seeder, members);
    for (const spec of PENDING_HOME_RUNS) {
        const { player, ballpark } = pickMember();
        await seeder.addPendingHomeRun(random, player, { ...spec, ballpark });
    }

    const { player, ballpark } = pickMember();
    const position = offsetPosition(ballpark, { eastM: 600, northM: 0 });
    const newField = { ...ballpark, ...position, id: random.drawUuid(), name: 'Hillcrest Church Field' };
    await seeder.addBallparks([{ ...newField, ownerAccountId: player.accountId }]);
    await seeder.addPendingHomeRun(random, player, { ballpark: newField, daysAgo: 1, distanceFt: 214 });
    await seeder.addPendingHomeRun(random, player, { ballpark: newField, daysAgo: 1, distanceFt: 216 });

    const renamedPlayer = pickMember().player;
    await updatePlayer(context, renamedPlayer.accountId, renamedPlayer.id, { firstName: 'T.J.' });

    const reportsByCount: [reportCount: number, report: ReportInput][] = [
        [3, { targetType: 'media', targetId: String(pickMember().homeRun.mediaIds[0]), reason: 'inappropriate' }],
        [
            2,
            {
                targetType: 'homeRun',
                targetId: pickMember().homeRun.id,
                reason: 'wrong distance',
                note: 'It bounced before the fence.',
            },
        ],
        [1, { targetType: 'player', targetId: pickMember().player.id, reason: 'identity', note: 'He plays 14U in our league.' }],
    ];
    for (const [reportCount, report] of reportsByCount) {
        for (const reporter of members.slice(0, reportCount)) await createReport(context, reporter.player.accountId, report);
    }
    await createRemovalRequest(context, {
        link: `${context.config.PUBLIC_URL}/h/${pickMember().homeRun.id}`,
        description: 'This is my son. His coach posted it without asking us. Please take it down.',
        contact: 'dana@example.com',
    });
}
