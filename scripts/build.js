import { build } from './lib/steps.js';

build();
