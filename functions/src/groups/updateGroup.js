import { pickChangedFields } from '../../domain/index.js';
import { readQuery } from '../database/reads.js';
import { assertTimeZoneExists } from './assertTimeZoneExists.js';
import { requireGroupAdmin } from './groupAccess.js';

export async function updateGroup(context, { groupId, ...fields }) {
  const { firestore, transaction } = context;
  const { group } = await requireGroupAdmin(context, groupId);
  const changes = pickChangedFields(group, fields);
  if (Object.keys(changes).length === 0) {
    return;
  }

  if ('timeZone' in changes) {
    assertTimeZoneExists(changes.timeZone);
  }
  if ('name' in changes) {
    const membershipsQuery = firestore.collection('memberships').where('groupId', '==', groupId).select();
    const memberships = await readQuery(context, membershipsQuery);
    memberships.forEach(({ ref }) => transaction.update(ref, { groupName: changes.name }));
  }
  transaction.update(group.ref, changes);
}
