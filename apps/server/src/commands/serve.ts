import { once } from 'node:events';
import { startServer, type ServerParts } from '../server';

export async function serve(parts: ServerParts): Promise<void> {
  const server = await startServer(parts);
  console.log(`Habit Dashboard is running at ${server.context.url}`);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // Ctrl-C reaches both npm and this process, and npm passes its own on.
  process.on('SIGINT', () => console.log('Stopping…'));
  await server.stop();
}
