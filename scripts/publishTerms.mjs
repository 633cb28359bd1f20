import { readFile } from 'node:fs/promises';

import { publishTerms } from '../functions/src/terms/publishTerms.js';
import { connectProject } from './connectProject.mjs';

const services = connectProject('terms:publish');
const version = await publishTerms(services, await readFile(new URL('../TERMS.md', import.meta.url), 'utf8'));
console.log(`TERMS.md is terms version ${version} in ${services.projectId}.`);
