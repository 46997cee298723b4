#!/usr/bin/env node
import { Command } from 'commander';
import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json';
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

const program = new Command('habit-dashboard')
  .description(manifest.description)
  .version(manifest.version);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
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

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
