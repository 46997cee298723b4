import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { uptime } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';

function isRunning(pid: number): boolean {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

function liveHolder(pidFile: string): number | undefined {
  if (!existsSync(pidFile)) return undefined;
  const pid = Number(readFileSync(pidFile, 'utf8'));
  // Process ids are reused after a reboot, and in a restarted container.
  const validSince = Date.now() - 1000 * (pid === process.pid ? process.uptime() : uptime());
  return statSync(pidFile).mtimeMs >= validSince && isRunning(pid) ? pid : undefined;
}

/**
 * Claims a folder for this process and returns the release. The claim is a process id, not a
 * heartbeat, so a paused server keeps it and a crashed one loses it at once.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const pidFile = join(folder, 'server.pid');
  const endTurn = await lockfile.lock(pidFile, { realpath: false, stale: 2000, retries: 3 });
  try {
    const holder = liveHolder(pidFile);
    if (holder) throw new Error(`it is in use by process ${holder}; stop that first`);
    writeFileSync(pidFile, String(process.pid));
    return () => rmSync(pidFile, { force: true });
  } finally {
    await endTurn();
  }
}
