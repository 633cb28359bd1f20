import { migrateDocuments } from '../functions/src/migrations/migrateDocuments.js';
import { connectProject } from './connectProject.mjs';

const services = connectProject('migrate');
await migrateDocuments(services);
console.log(`The documents of ${services.projectId} are up to date.`);
