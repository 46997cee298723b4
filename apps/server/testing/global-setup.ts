import { startPostgres } from './postgres';

export default async function setup(): Promise<() => void> {
  const { url, stop } = await startPostgres();
  process.env.TEST_POSTGRES_URL = url;
  return stop;
}
