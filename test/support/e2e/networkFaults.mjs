import { FUNCTIONS_REGION } from '../../../functions/domain/index.js';

/** Chromium logs every 4xx response, which is how a callable rejects a request. */
export const REJECTED_REQUEST_PATTERN = new RegExp(
  `responded with a status of 4\\d\\d .+/${FUNCTIONS_REGION}/`,
);

function interceptCallable(phone, functionName, handleRoute, options) {
  phone.allowConsoleMessage(/net::ERR_CONNECTION_(RESET|REFUSED)/);
  return phone.page.route(`**/${FUNCTIONS_REGION}/${functionName}`, handleRoute, options);
}

/** The next request to `functionName` never reaches the server. */
export async function dropNextRequest(phone, functionName) {
  await interceptCallable(phone, functionName, route => route.abort('connectionreset'), { times: 1 });
}

/** The server handles the next request to `functionName`, but its response never reaches the app. */
export async function dropNextResponse(phone, functionName) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  await interceptCallable(phone, functionName, dropResponse, { times: 1 });
}

/** Refuses every callable until `restoreFunctions`. Firestore and Auth stay reachable. */
export async function blockFunctions(phone) {
  await interceptCallable(phone, '*', route => route.abort('connectionrefused'));
}

export function restoreFunctions(phone) {
  return phone.page.unrouteAll();
}
