import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { generate } from 'orval';
import { buildOpenApi } from './src/openapi';

rmSync('generated', { recursive: true, force: true });
mkdirSync('generated');
writeFileSync('generated/openapi.json', JSON.stringify(buildOpenApi(), null, 2));
await generate({
  input: 'generated/openapi.json',
  output: {
    target: 'generated/client.ts',
    client: 'axios-functions',
    override: { mutator: { path: 'src/send.ts', name: 'send' } },
  },
});
