import { DAY_MS } from '../../../functions/domain/index.js';
import { backend, createTestGroup, createTestSession } from '../../../test/support/e2e/testData.mjs';
import { allowRejectedCallable } from '../faultSteps.mjs';
import { fillField, launchApp, selectChip, tapButton, waitForText } from '../steps.mjs';

/** An admin on the first week of a series. */
async function createSeriesFixture(sessionDetails) {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const session = await createTestSession(group, { weekCount: 4, ...sessionDetails });
  return { user: group.admin, link: session.link, sessionId: session.id };
}

function editOnAnotherPhone(fields) {
  return (phone, { user, sessionId }) =>
    backend.callFunction('updateSession', user.id, { sessionId, ...fields });
}

export const SCHEDULING_STATES_SHEET = {
  name: 'states-scheduling',
  flows: [
    {
      createFixture: () => createSeriesFixture(),
      scenes: [
        {
          name: 'Edit, this and following',
          steps: [
            launchApp(),
            tapButton('Edit session'),
            selectChip('This and following'),
            waitForText('4 sessions:'),
          ],
        },
        {
          name: 'Edit conflict',
          steps: [
            allowRejectedCallable(),
            selectChip('45 min'),
            fillField('Note (optional)', 'Court 2'),
            editOnAnotherPhone({ durationMin: 120, note: 'Court 5, by the gate' }),
            tapButton('Save changes'),
            waitForText('Someone else changed the note'),
          ],
        },
      ],
    },
    {
      createFixture: () => createSeriesFixture({ startsInMs: -2 * DAY_MS }),
      scenes: [
        {
          name: 'Next session offered',
          steps: [
            launchApp(),
            waitForText('Proposed by'),
            tapButton('Play again'),
            waitForText('The next one is planned'),
          ],
        },
        {
          name: 'Overlapping proposal',
          steps: [
            tapButton('Propose a different one'),
            selectChip('Every week'),
            waitForText('Overlaps 3 sessions'),
          ],
        },
      ],
    },
  ],
};
