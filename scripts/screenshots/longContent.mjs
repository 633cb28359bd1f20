import { MAX_CAPACITY, MINUTE_MS, TEXT_LIMITS } from '../../functions/domain/index.js';
import {
  backend,
  createTestGroup,
  createTestSession,
  createTestVenue,
} from '../../test/support/e2e/testData.mjs';
import { addJoinRequests, promoteToAdmin } from './fixtures.mjs';

/** Returns a text at its length limit for each field of TEXT_LIMITS, by repeating the field's phrase. */
function buildLongestTexts(defaultPhrase, phrasesByField = {}) {
  const entries = Object.entries(TEXT_LIMITS).map(([field, { max }]) => {
    const phrase = phrasesByField[field] ?? defaultPhrase;
    return [field, Array.from(phrase.repeat(max)).slice(0, max).join('')];
  });
  return Object.fromEntries(entries);
}

export const LONG_TEXTS = {
  ...buildLongestTexts('We meet by the clubhouse, warm up together and swap partners after every set. ', {
    displayName: 'Maximiliana Wolfeschlegel-Montgomery III',
    groupName: 'Wednesday Morning Mixed Doubles and Social Club of Westbrook',
    venueName: 'Queen Elizabeth Memorial Community Sports and Leisure Centre',
    venueAddress: 'Building 14, Commonwealth Business Park, 1280 Northumberland Avenue, Westbrook, ',
  }),
  otherNames: ['Bartholomew Featherstonehaugh-Cholmondel', 'María de los Ángeles Fernández Rodríguez', 'X'],
};

export const UNBROKEN_TEXTS = {
  ...buildLongestTexts('Wimbledon', { displayName: 'W', groupName: 'W' }),
  otherNames: ['M'.repeat(TEXT_LIMITS.displayName.max)],
};

export const NON_LATIN_TEXTS = {
  ...buildLongestTexts('نلتقي عند المدخل الرئيسي قبل المباراة بعشر دقائق. ', {
    displayName: 'عبد الرحمن بن محمد الهاشمي ',
    groupName: '🏓 東京ピンポン倶楽部 水曜ダブルス ',
    venueName: 'Дворец спорта «Олимпийский» ',
    venueAddress: 'ถนนสุขุมวิท เขตวัฒนา กรุงเทพมหานคร ',
    venueNotes: 'कृपया साफ़ जूते पहनकर आइए। ',
  }),
  otherNames: ['שרה כהן', '山田 太郎', '👩🏽‍🦱 Zoë 🇧🇷', 'प्रिया शर्मा', 'Nguyễn Thị Hồng', '김민준'],
};

/** An admin with a group, a join request and a session that starts soon, whose texts are all from `texts`. */
export async function createLongContentFixture(texts) {
  const group = await createTestGroup({
    name: texts.groupName,
    description: texts.groupDescription,
    sport: 'tableTennis',
    memberNames: [texts.displayName, ...texts.otherNames],
  });
  const [user, proposer] = group.members;
  await promoteToAdmin(group, user);
  await addJoinRequests(group, [texts.otherNames[0]]);

  const venueId = await createTestVenue(group, {
    name: texts.venueName,
    address: texts.venueAddress,
    notes: texts.venueNotes,
  });
  const session = await createTestSession(group, {
    proposer,
    venueId,
    startsInMs: 45 * MINUTE_MS,
    durationMin: 345,
    capacity: MAX_CAPACITY,
    weekCount: 2,
    note: texts.sessionNote,
    rsvps: { in: group.members },
  });
  await backend.callFunction('sendOnMyWay', proposer.id, { sessionId: session.id, lateMinutes: 30 });
  return { user };
}

/** A user who has asked to join a group that is named `texts.groupName`. */
export async function createLongJoinRequestFixture(texts) {
  const group = await createTestGroup({ name: texts.groupName });
  const [user] = await addJoinRequests(group, [texts.displayName]);
  return { user, link: group.link };
}
