import { MINUTE_MS } from '../../functions/domain/index.js';

const MESSAGES = [
  { ageMin: 190, caller: 'lena', text: 'Has anyone been past the courts? It poured here.' },
  {
    ageMin: 182,
    caller: 'omar',
    text: "Courts are wet. I'll check them again in an hour.",
    isAnnouncement: true,
  },
  { ageMin: 178, caller: 'maya', text: 'I can bring a squeegee.' },
  { ageMin: 110, caller: 'omar', text: "We're on. Courts 3 and 4 are dry.", isAnnouncement: true },
  { ageMin: 34, caller: 'ben', text: "Great. I'll bring new balls." },
];

/** Returns the `subsequentRequests` of a thread on a session that Omar proposed. */
export function buildSampleThread(currentTime) {
  return MESSAGES.map(({ ageMin, ...request }, index) => ({
    time: currentTime - ageMin * MINUTE_MS,
    name: 'sendMessage',
    requestId: `sample-message-${index}`,
    ...request,
  }));
}
