import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildList,
  buildNetworkError,
  buildSession,
  buildSessionMessage,
  deferNextResponse,
  enterText,
  failSubscription,
  getButton,
  getHeading,
  getRequests,
  LAUNCH_TIME,
  launchApp,
  MESSAGES_LINK,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../../test/support/app';

const ANNOUNCE_SWITCH = 'Send as an announcement';

function launchOnThread({ documents, ...options } = {}) {
  return launchApp({
    link: MESSAGES_LINK,
    documents: { sessionMessages: [buildSessionMessage()], ...documents },
    ...options,
  });
}

async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

describe('reading', () => {
  test('shows a message that arrives in an empty thread', async () => {
    const app = await launchOnThread({ documents: { sessionMessages: [] } });
    expect(getHeading('No messages')).toBeVisible();

    await app.addDocument('sessionMessages', buildSessionMessage({ text: 'Hello' }));

    expect(getButton('Ben Okafor: Hello')).toBeVisible();
  });

  test('reads 30 more messages on request', async () => {
    const sessionMessages = buildList(31, number =>
      buildSessionMessage({ id: `message${number}`, createdAt: LAUNCH_TIME - number }),
    );
    const { api } = await launchOnThread({ documents: { sessionMessages } });

    await pressButton('Show earlier messages');

    expect(getRequests(api.subscribeToMessages).map(({ limitCount }) => limitCount)).toEqual([30, 60]);
    expect(queryButton('Show earlier messages')).toBeNull();
  });

  test('loads the messages on Retry after a failure', async () => {
    const app = await launchOnThread({ api: { subscribeToMessages: failSubscription } });
    await advanceTime(1);
    app.restoreApiOperation('subscribeToMessages');

    await pressButton('Retry');

    expect(screen.getByText("I'll bring new balls.")).toBeVisible();
  });

  test('has no input a day after the session ended', async () => {
    const sessions = [buildSession({ status: 'completed', localStartDateTime: '2027-01-11T10:30' })];
    await launchOnThread({ documents: { sessions } });

    expect(screen.getByText('Messages close a day after the session ends.')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('sending', () => {
  test('sends trimmed text', async () => {
    const { api } = await launchOnThread();

    await sendText('  See you there \n');

    expect(getRequests(api.sendMessage)).toMatchObject([
      { sessionId: 'session1', text: 'See you there', isAnnouncement: false },
    ]);
  });

  test('clears the input after sending', async () => {
    await launchOnThread();

    await sendText('See you there');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test.each([
    ['blank text', ' \n '],
    ['501 characters', 'a'.repeat(501)],
  ])('disables Send for %s', async (description, text) => {
    await launchOnThread();

    await enterText('Message', text);

    expect(getButton('Send')).toBeDisabled();
  });

  test('resends the retained text with the same requestId after a failure', async () => {
    const { api } = await launchOnThread();
    api.sendMessage.mockRejectedValueOnce(buildNetworkError());
    await sendText('Running late');

    await pressButton('Send');

    const [firstRequest, secondRequest] = getRequests(api.sendMessage);
    expect(api.sendMessage).toHaveBeenCalledTimes(2);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('uses a new requestId for text that was edited after a failure', async () => {
    const { api } = await launchOnThread();
    api.sendMessage.mockRejectedValueOnce(buildNetworkError());
    await sendText('Court 3');

    await sendText('Court 4');

    const [firstRequest, secondRequest] = getRequests(api.sendMessage);
    expect(secondRequest.requestId).not.toBe(firstRequest.requestId);
  });

  test('keeps what is typed while a message is in flight', async () => {
    const { api } = await launchOnThread();
    const response = deferNextResponse(api.sendMessage);
    await sendText('First');
    await enterText('Message', 'First Second');

    await response.resolve({});

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
  });

  test('keeps the draft after leaving the screen', async () => {
    const app = await launchOnThread();
    await enterText('Message', 'Half a thought');
    await pressButton('Back');

    await app.openLink(MESSAGES_LINK);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('sends isAnnouncement when the switch is on', async () => {
    const { api } = await launchOnThread();
    await pressControl('switch', ANNOUNCE_SWITCH);

    await sendText('Courts are wet');

    expect(getRequests(api.sendMessage)).toMatchObject([{ isAnnouncement: true }]);
  });

  test('turns the switch off after an announcement', async () => {
    await launchOnThread();
    await pressControl('switch', ANNOUNCE_SWITCH);

    await sendText('Courts are wet');

    expect(screen.getByRole('switch', { name: ANNOUNCE_SWITCH })).not.toBeChecked();
  });

  test('offers no announcement to a member who is not the proposer', async () => {
    await launchOnThread({ userId: 'priya', documents: { sessions: [buildSession({ proposerId: 'ben' })] } });

    expect(screen.getByLabelText('Message')).toBeVisible();
    expect(screen.queryByRole('switch', { name: ANNOUNCE_SWITCH })).toBeNull();
  });
});

describe('deleting', () => {
  test("lets an admin delete another member's message", async () => {
    const { api } = await launchOnThread();

    await pressButtons(/^Ben Okafor: /, 'Delete message', 'Delete');

    expect(getRequests(api.deleteMessage)).toEqual([{ messageId: 'message1' }]);
  });

  test("offers a member no deletion of another member's message", async () => {
    await launchOnThread({ userId: 'priya' });

    await pressButton(/^Ben Okafor: /);

    expect(getButton('Report message')).toBeVisible();
    expect(queryButton('Delete message')).toBeNull();
  });
});
