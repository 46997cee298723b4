import { installPrograms } from './lib/install-programs.js';
import { run } from './lib/run.js';
import { build } from './lib/steps.js';

installPrograms();
build();
run('prettier --check --log-level warn .');
run('eslint --max-warnings 0 .');
run('tsc -p .');
run('tsc -p apps/mobile');
run('tsc -p bench');
run('vitest run');
run('jest', { cwd: 'apps/mobile' });
run('node scripts/check-phones.js');
run('playwright test', { cwd: 'e2e' });
