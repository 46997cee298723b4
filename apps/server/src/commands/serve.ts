import { startServer, type ServerParts } from '../server';

/** The listeners stay: a signal reaches both npm and this process, and npm passes its own on. */
export function untilStopped(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

export async function serve(parts: ServerParts): Promise<void> {
  const server = await startServer(parts);
  const stopped = untilStopped();
  console.log(`Habit Dashboard is running at ${server.context.url}`);
  await stopped;
  await server.stop();
}
