import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { ON_MY_WAY_INTERVAL_MS } from '@courtfolk/functions/domain';

import { isRetryableError } from './errors';

// The shortest time after which a user can mean an identical request as a new action.
const RETRY_WINDOW_MS = ON_MY_WAY_INTERVAL_MS;

/**
 * Returns `sendRequest(name, request)`, which calls `callFunction` with one `requestId` per user action.
 * A request that equals the previous one is the same action until the server has accepted or rejected it.
 * Only the latest action is kept: any other can undo it, and the server would then ignore its repetition.
 * A `requestId` in `request` takes precedence.
 */
export function createRequestSender(callFunction) {
  let latestAction = null;

  function isRepetition(name, request) {
    return (
      latestAction?.name === name &&
      !latestAction.isSettled &&
      Date.now() - latestAction.startTime < RETRY_WINDOW_MS &&
      isEqual(latestAction.request, request)
    );
  }

  async function sendAction(action) {
    try {
      const response = await callFunction(action.name, { ...action.request, requestId: action.requestId });
      action.isSettled = true;
      return response;
    } catch (error) {
      action.isSettled = !isRetryableError(error);
      throw error;
    }
  }

  return function sendRequest(name, request) {
    if (!isRepetition(name, request)) {
      latestAction = { name, request, requestId: request.requestId ?? nanoid(), startTime: Date.now() };
    }
    const action = latestAction;
    // A double tap shares the call in flight.
    action.pendingResponse ??= sendAction(action).finally(() => {
      action.pendingResponse = null;
    });
    return action.pendingResponse;
  };
}
