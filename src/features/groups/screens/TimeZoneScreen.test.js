import { screen } from '@testing-library/react-native';

import { buildGroup, enterText, GROUP_LINK, launchApp, pressButtons } from '../../../../test/support/app';

async function openTimeZones(timeZone) {
  await launchApp({ link: GROUP_LINK, documents: { groups: [buildGroup({ timeZone })], sessions: [] } });
  await pressButtons('Group options', 'Edit group', /^Time zone/);
}

test.each([
  ['utc', 'UTC'],
  ['GMT', 'UTC'],
  ['England', 'London time'],
  ['london uk', 'London time'],
  [' boston ', 'New York time'],
  ['Boston, MA', 'New York time'],
  ['Seattle, WA', 'Los Angeles time'],
  ['Pacific Standard Time', 'Los Angeles time'],
  ['Calcutta', 'Kolkata time'],
])('the query "%s" finds %s', async (query, title) => {
  await openTimeZones('Asia/Tokyo');

  await enterText('Search by city or country', query);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['Asia/Calcutta', /^Kolkata time/],
  ['Etc/UTC', /^UTC/],
])('the alias %s selects the row %s', async (timeZone, name) => {
  await openTimeZones(timeZone);

  expect(screen.getByRole('radio', { name })).toBeChecked();
});
