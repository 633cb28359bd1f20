import { expect } from '@playwright/test';

import { waitForEmail } from './deliveries.mjs';

/** Submits the Sign-in screen and returns the emailed code. */
export async function requestSignInCode(phone, email) {
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code');
  const { subject } = await waitForEmail({ email }, /sign-in code$/);
  return subject.match(/\d{6}/)[0];
}

export async function signInByEmail(phone, email) {
  await phone.fillField('6-digit code', await requestSignInCode(phone, email));
}

export async function completeOnboarding(phone, displayName) {
  await phone.tapButton('I agree');
  await phone.fillField('Display name', displayName);
  await phone.tapButton('Continue');
}

export async function submitInviteCode(phone, text) {
  await phone.tapButton('Join with code');
  await phone.fillField('Invite code or link', text);
  await phone.tapButton('Ask to join');
}

export async function fillGroupForm(phone, groupName) {
  await phone.tapButton('Create group');
  await phone.fillField('Group name', groupName);
}

export async function chooseSessionOption(phone, optionLabel) {
  await phone.tapButton('Session options');
  await phone.tapButton(optionLabel);
}

export async function chooseGroupOption(phone, optionLabel) {
  await phone.tapButton('Group options');
  await phone.tapButton(optionLabel);
}

/** Waits until the app has made a system request of `type`, and returns the first one. */
export async function waitForSystemRequest(phone, type) {
  await expect.poll(() => phone.getSystemRequests(type), `a ${type} request`).not.toEqual([]);
  const [request] = await phone.getSystemRequests(type);
  return request;
}

/** Waits until the app's storage contains `text`. The cache is written some time after it is displayed. */
export async function waitForStoredText(phone, text) {
  await phone.page.waitForFunction(
    expectedText => Object.values(localStorage).some(value => value.includes(expectedText)),
    text,
  );
}
