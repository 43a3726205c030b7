import { databaseEnvironmentSchema, parseEnvironment, StartupError } from '../config/config.ts';
import { loadEnvironment, LOCAL_DATABASE_URL } from '../config/environment.ts';
import { createLogger } from '../config/logger.ts';
import { createDatabase, createPool, type Database } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { ApiError } from '../errors.ts';
import { runMain } from '../lifecycle.ts';
import { idSchema } from '../schemas/common.schemas.ts';
import { findAccountByPhone } from '../services/accounts/accounts.service.ts';
import { listReviewerPhones, setReviewerRole } from '../services/review/reviewerRole.service.ts';
import { reverseHideDecision } from '../services/safety/reportDecisions.service.ts';
import { liftSuspension } from '../services/safety/suspensions.service.ts';
import { parsePhone } from '../utils/phone.ts';

const USAGE = `Usage: npm run reviewer --prefix server -- COMMAND

  grant PHONE      Give the account the reviewer role
  revoke PHONE     Remove the reviewer role
  unsuspend PHONE  Lift a suspension and restore the account's players
  restore ID       Reverse a reviewer's Hide of a home run, media item or player
  list             Print the phone number of each reviewer`;

/** Returns the text to print. */
type Command = (db: Database, argument: string) => Promise<string>;

/** `changeAccount` returns whether it changed anything, which selects the first or the second of `results`. */
function createAccountCommand(
    changeAccount: (db: Database, accountId: string) => Promise<boolean>,
    results: [string, string]
): Command {
    return async (db, phoneInput) => {
        const phone = parsePhone(phoneInput).number;
        const account = await findAccountByPhone(db, phone);
        if (!account) throw new StartupError(`No account has phone ${phone}. Sign in to the app with it first.`);
        return `${phone} ${(await changeAccount(db, account.id)) ? results[0] : results[1]}`;
    };
}

async function restoreContent(db: Database, idInput: string): Promise<string> {
    const { data: id } = idSchema.safeParse(idInput);
    if (!id || !(await reverseHideDecision(db, id, new Date()))) {
        throw new StartupError(`ID "${idInput}" is not a home run, media item or player that a reviewer hid`);
    }
    return `The decision to hide ${id} is reversed`;
}

const COMMANDS = new Map<string, Command>([
    ['grant', createAccountCommand((db, id) => setReviewerRole(db, id, true), ['is now a reviewer', 'is already a reviewer'])],
    ['revoke', createAccountCommand((db, id) => setReviewerRole(db, id, false), ['is no longer a reviewer', 'is not a reviewer'])],
    ['unsuspend', createAccountCommand(liftSuspension, ['is no longer suspended', 'is not suspended'])],
    ['restore', restoreContent],
    ['list', async (db) => (await listReviewerPhones(db)).join('\n') || 'No account has the reviewer role'],
]);

await runMain(async () => {
    // An unquoted number such as 202 555 0101 arrives as several arguments.
    const [commandName = '', ...argumentParts] = process.argv.slice(2);
    const runCommand = COMMANDS.get(commandName);
    const expectsArgument = commandName !== 'list';
    const hasArgument = argumentParts.length > 0;
    if (!runCommand || hasArgument !== expectsArgument) throw new StartupError(USAGE);

    const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, loadEnvironment({ DATABASE_URL: LOCAL_DATABASE_URL }));
    await migrateDatabase(DATABASE_URL);
    const db = createDatabase(createPool(DATABASE_URL, createLogger('warn')));
    try {
        console.log(await runCommand(db, argumentParts.join(' ')));
    } catch (error) {
        throw error instanceof ApiError ? new StartupError(error.message) : error;
    } finally {
        await db.destroy();
    }
});
