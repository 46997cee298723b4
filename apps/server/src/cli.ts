#!/usr/bin/env node
import { Command } from 'commander';
import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json';
import { announceRestore, backUp, restore } from './commands/backup';
import { grantPro, setModerator } from './commands/members';
import { serve } from './commands/serve';
import { readConfig } from './config';
import { createLogger } from './logger';
import { openDatabase } from './open-database';
import type { ServerParts } from './server';

async function run(command: (parts: ServerParts) => Promise<void>): Promise<void> {
  const config = readConfig(process.env);
  const log = createLogger();
  const database = await openDatabase(config, log);
  try {
    await command({
      config,
      database,
      log,
      webDir: fileURLToPath(new URL('../web', import.meta.url)),
    });
  } finally {
    await database.close();
  }
}

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST     where to listen (8080, 127.0.0.1)
  DATA_DIR       the embedded database and local mail (~/.habit-dashboard)
  DATABASE_URL   a PostgreSQL database to use instead of the embedded one
  PUBLIC_URL     the https address of a deployed server, which also needs SMTP_URL

The embedded database admits one process: stop the server before the other commands.`;

const program = new Command('habit-dashboard')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app (the default)')
  .action(() => run(serve));

program
  .command('grant-pro <email>')
  .description('give a member Pro from now on')
  .option('--days <days>', 'for how long; 0 ends it', '365')
  .action((email: string, { days }: { days: string }) =>
    run(({ database }) => grantPro(database.db, email, days)),
  );

program
  .command('moderator <email>')
  .description('appoint a community moderator')
  .option('--remove', 'take the role away instead')
  .action((email: string, { remove }: { remove?: true }) =>
    run(({ database }) => setModerator(database.db, email, !remove)),
  );

program
  .command('backup <file>')
  .description('write the whole database to a new file')
  .action((file: string) => run(({ database }) => backUp(database, file)));

program
  .command('restore <file>')
  .description('load a backup into the embedded database or PostgreSQL')
  .option('--replace', 'discard the accounts that the database has now', false)
  .action((file: string, { replace }: { replace: boolean }) =>
    run(({ database }) => restore(database, file, replace)),
  );

program
  .command('new-epoch')
  .description('after your own pg_restore, make devices send back what it lacks')
  .action(() => run(({ database }) => announceRestore(database)));

// Commander's own default command would take a mistyped one for an argument of `serve`.
const given = process.argv.slice(2);
try {
  await program.parseAsync(given.length > 0 ? given : ['serve'], { from: 'user' });
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
