import { databaseEnvironmentSchema, parseEnvironment, StartupError } from '../config/config.ts';
import { loadEnvironment, LOCAL_DATABASE_URL } from '../config/environment.ts';
import { createLogger } from '../config/logger.ts';
import { createDatabase, createPool, type Database } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { ApiError } from '../errors.ts';
import { runMain } from '../lifecycle.ts';
import { listReviewerPhones, setReviewerRole } from '../services/reviewerRole.service.ts';
import { liftSuspension } from '../services/suspensions.service.ts';
import { parsePhone } from '../utils/phone.ts';

const USAGE = `Usage: npm run reviewer --prefix server -- COMMAND

  grant PHONE      Give the account the reviewer role
  revoke PHONE     Remove the reviewer role
  unsuspend PHONE  Lift a suspension and restore the account's players
  list             Print the phone number of each reviewer`;

/** Each returns the text that follows the phone number in the output. */
const ACCOUNT_COMMANDS = new Map<string, (db: Database, accountId: string) => Promise<string>>([
    ['grant', async (db, id) => ((await setReviewerRole(db, id, true)) ? 'is now a reviewer' : 'is already a reviewer')],
    ['revoke', async (db, id) => ((await setReviewerRole(db, id, false)) ? 'is no longer a reviewer' : 'is not a reviewer')],
    ['unsuspend', async (db, id) => ((await liftSuspension(db, id)) ? 'is no longer suspended' : 'is not suspended')],
]);

async function runCommand(db: Database, commandName: string, phoneInput: string): Promise<string> {
    const runAccountCommand = ACCOUNT_COMMANDS.get(commandName);
    if (!runAccountCommand) return (await listReviewerPhones(db)).join('\n') || 'No account has the reviewer role';

    const phone = parsePhone(phoneInput).number;
    const account = await db.selectFrom('accounts').select('id').where('phone', '=', phone).executeTakeFirst();
    if (!account) throw new StartupError(`No account has phone ${phone}. Sign in to the app with it first.`);
    return `${phone} ${await runAccountCommand(db, account.id)}`;
}

await runMain(async () => {
    // An unquoted number such as 202 555 0101 arrives as several arguments.
    const [commandName = '', ...phoneParts] = process.argv.slice(2);
    const isValidUsage = phoneParts.length > 0 ? ACCOUNT_COMMANDS.has(commandName) : commandName === 'list';
    if (!isValidUsage) throw new StartupError(USAGE);

    const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, loadEnvironment({ DATABASE_URL: LOCAL_DATABASE_URL }));
    await migrateDatabase(DATABASE_URL);
    const db = createDatabase(createPool(DATABASE_URL, createLogger('warn')));
    try {
        console.log(await runCommand(db, commandName, phoneParts.join(' ')));
    } catch (error) {
        throw error instanceof ApiError ? new StartupError(error.message) : error;
    } finally {
        await db.destroy();
    }
});
