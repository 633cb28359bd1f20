import { buildShortNames } from './buildShortNames';

test.each([
  ['distinct first names', ['Ben Okafor', 'Maya Chen'], ['Ben', 'Maya']],
  ['a shared first name', ['Sam Wright', 'Sam Lee'], ['Sam W.', 'Sam L.']],
  ['a shared initial', ['Sam Wright', 'Sam Wong', 'Sam Lee'], ['Sam Wr.', 'Sam Wo.', 'Sam L.']],
  ['a difference in case and accents only', ['zoe Adams', 'Zoë Brown'], ['zoe A.', 'Zoë B.']],
  ['a missing last name', ['Sam', 'Sam Lee'], ['Sam', 'Sam L.']],
  ['identical names', ['Sam Lee', 'Sam Lee'], ['Sam L1', 'Sam L2']],
  ['identical single names', ['Sam', 'Sam'], ['Sam 1', 'Sam 2']],
  ['a leading emoji', ['🎾 Zoë Adams', '🎾'], ['Zoë', '🎾']],
  ['a non-Latin script', ['山田 太郎', '山田 花子'], ['山田 太.', '山田 花.']],
])('abbreviates %s', (description, names, expectedLabels) => {
  const shortNamesById = buildShortNames(names.map((name, index) => ({ id: `user${index}`, name })));

  const labels = Object.values(shortNamesById).map(({ shortName, nameSuffix }) =>
    [shortName, nameSuffix].filter(Boolean).join(' '),
  );
  expect(labels).toEqual(expectedLabels);
});
