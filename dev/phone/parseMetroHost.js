/** Returns the host name in `scriptUrl`, the URL from which a debug build loaded its bundle. */
export function parseMetroHost(scriptUrl) {
  const host = scriptUrl.match(/^https?:\/\/([^:/]+)/)?.[1];
  if (!host) {
    throw new Error(`scriptUrl must be a Metro URL, received ${scriptUrl}. Run "npm run dev" and reload.`);
  }
  return host;
}
