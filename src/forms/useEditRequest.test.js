import {
  buildGroup,
  buildNetworkError,
  buildVenue,
  enterText,
  getRequests,
  GROUP_LINK,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
} from '../../test/support/app';

// Normalization would collapse its spaces.
const STORED_NAME = 'Harbour  Club';

describe.each([
  {
    formName: 'Edit group',
    openForm: () => pressButtons('Group options', 'Edit group'),
    submitLabel: 'Save changes',
    operationName: 'updateGroup',
    label: 'Description (optional)',
    fieldName: 'description',
  },
  {
    formName: 'Edit venue',
    async openForm() {
      await pressControl('tab', /Venues/);
      await pressButtons(/^Options for/, 'Edit venue');
    },
    submitLabel: 'Save venue',
    operationName: 'updateVenue',
    label: 'Address (optional)',
    fieldName: 'address',
  },
])('$formName', ({ openForm, submitLabel, operationName, label, fieldName }) => {
  let updateDocument;

  beforeEach(async () => {
    const fields = { name: STORED_NAME, [fieldName]: 'First' };
    const documents = { groups: [buildGroup(fields)], venues: [buildVenue(fields)] };
    const { api } = await launchApp({ link: GROUP_LINK, documents });
    updateDocument = api[operationName];
    await openForm();
    await enterText(label, 'Second');
  });

  test('omits an untouched field', async () => {
    await pressButton(submitLabel);

    expect(getRequests(updateDocument)[0]).not.toHaveProperty('name');
  });

  test('sends a field that was restored after a lost response', async () => {
    updateDocument.mockRejectedValueOnce(buildNetworkError());
    await pressButton(submitLabel);

    await enterText(label, 'First');
    await pressButton(submitLabel);

    expect(getRequests(updateDocument)).toMatchObject([{ [fieldName]: 'Second' }, { [fieldName]: 'First' }]);
  });
});
