import { createInProcessBackend } from '../../../dev/createInProcessBackend.mjs';
import { firestore } from '../../../dev/functions/adminClients.mjs';
import { publishTerms } from '../../../functions/src/terms/publishTerms.js';

/**
 * Playwright's global set-up. The terms apply to every user, so version 2 is published before any test runs,
 * and a test of updated terms uses an account that accepted version 1.
 */
export default async function publishTestTerms() {
  const firstVersion = await firestore.doc('terms/1').get();
  if (!firstVersion.exists) {
    await publishTerms({ firestore, getCurrentTime: Date.now }, 'The first version of the terms.');
  }
  await createInProcessBackend().publishTermsFile();
}
