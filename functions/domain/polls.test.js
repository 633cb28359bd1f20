import { applyPollVote, getPollVote } from './polls.js';

const POLL = {
  days: [
    { localDate: '2027-01-19', userIds: ['user1', 'user2'] },
    { localDate: '2027-01-20', userIds: ['user2'] },
  ],
  voterIds: ['user1', 'user2'],
};

test('a voter keeps their index in a retained day and is appended to an added day', () => {
  const { days } = applyPollVote(POLL, 'user1', ['2027-01-19', '2027-01-20']);

  expect(days.map(({ userIds }) => userIds)).toEqual([
    ['user1', 'user2'],
    ['user2', 'user1'],
  ]);
});

test.each([[[]], [['2027-01-20']], [null]])(
  'a vote of %j is returned unchanged by getPollVote',
  localDates => {
    expect(getPollVote(applyPollVote(POLL, 'user1', localDates), 'user1')).toEqual(localDates);
  },
);
