import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { normalizeSearchText } from '@courtfolk/functions/domain';

const SUFFIX_LENGTHS = [1, 2, 3];

function parseName({ id, name }) {
  const words = name.split(' ');
  const letterWords = words.filter(word => /[\p{L}\p{N}]/u.test(word));
  const [firstName, ...otherNames] = letterWords.length > 0 ? letterWords : words;
  return { id, firstName, lastNameCharacters: Array.from(otherNames.at(-1) ?? '') };
}

function abbreviateLastName({ lastNameCharacters }, length) {
  const prefix = lastNameCharacters.slice(0, length).join('');
  return lastNameCharacters.length > length ? `${prefix}.` : prefix;
}

/** Returns a distinct suffix by id: the shortest unique start of the last name, or else a number. */
function buildSuffixes(parsedNames) {
  const suffixesById = {};
  let ambiguousNames = parsedNames;
  for (const length of SUFFIX_LENGTHS) {
    const groups = Object.values(
      groupBy(ambiguousNames, name => normalizeSearchText(abbreviateLastName(name, length))),
    );
    for (const [name] of groups.filter(group => group.length === 1)) {
      suffixesById[name.id] = abbreviateLastName(name, length);
    }
    ambiguousNames = groups.filter(group => group.length > 1).flat();
  }
  sortBy(ambiguousNames, 'id').forEach((name, index) => {
    suffixesById[name.id] = `${name.lastNameCharacters[0] ?? ''}${index + 1}`;
  });
  return suffixesById;
}

/** Returns `{ shortName, nameSuffix }` by id for `{ id, name }` players. Only a shared first name has a suffix. */
export function buildShortNames(players) {
  const parsedNames = players.map(parseName);
  const duplicateGroups = Object.values(
    groupBy(parsedNames, name => normalizeSearchText(name.firstName)),
  ).filter(group => group.length > 1);
  const suffixesById = Object.assign({}, ...duplicateGroups.map(buildSuffixes));
  return Object.fromEntries(
    parsedNames.map(({ id, firstName }) => [
      id,
      { shortName: firstName, nameSuffix: suffixesById[id] || undefined },
    ]),
  );
}
