// Publishes TERMS.md as the next terms version, with Application Default Credentials.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { publishTerms } from '../functions/src/terms/publishTerms.js';

const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
// There is no default project, because a new version blocks every user until they agree to it.
if (!projectId) {
  console.error('--project is missing. Usage: npm run terms:publish -- --project <Firebase project id>');
  process.exit(1);
}

const text = await readFile(new URL('../TERMS.md', import.meta.url), 'utf8');
const firestore = getFirestore(initializeApp({ projectId }));
const version = await publishTerms({ firestore, getCurrentTime: Date.now }, text);
console.log(`TERMS.md is terms version ${version} in ${projectId}.`);
