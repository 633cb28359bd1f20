import { normalizeMultilineText } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { queryLatestTerms } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { runTransaction } from '../database/transactions.js';

/** Publishes `text` as the next version unless it is the current text. Returns the current version. */
export async function publishTerms(services, text) {
  const normalizedText = normalizeMultilineText(text);
  if (normalizedText === '') {
    throw new Error('terms text must not be empty');
  }

  return runTransaction(services, async context => {
    const { firestore, transaction, currentTime } = context;
    const [latestTerms] = await readQuery(context, queryLatestTerms(context));
    if (latestTerms?.text === normalizedText) {
      return latestTerms.version;
    }
    const version = (latestTerms?.version ?? 0) + 1;
    transaction.create(getCollection(firestore, 'terms').doc(String(version)), {
      version,
      text: normalizedText,
      publishedAt: new Date(currentTime),
    });
    return version;
  });
}
