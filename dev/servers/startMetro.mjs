import { createDevMiddleware } from '@react-native/dev-middleware';
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import Metro from 'metro';

import { LOOPBACK_HOST, METRO_PORT } from '../devConfig.mjs';

const errorReporter = {
  update({ error }) {
    if (error) {
      console.error(`[metro] ${error.message}`);
    }
  },
};

/**
 * Serves debug bundles, reload and the debugger. `react-native start` is not used, because at start-up it
 * queries GitHub for releases and downloads the standalone debugger.
 */
export async function startMetro(scope) {
  const config = await Metro.loadConfig({ port: METRO_PORT });
  const middlewareProviders = [
    createDevServerMiddleware({ host: LOOPBACK_HOST, port: METRO_PORT, watchFolders: config.watchFolders }),
    createDevMiddleware({
      serverBaseUrl: `http://${LOOPBACK_HOST}:${METRO_PORT}`,
      unstable_experiments: { enableStandaloneFuseboxShell: false },
    }),
  ];

  const { httpServer } = await Metro.runServer(
    { ...config, reporter: errorReporter },
    {
      host: LOOPBACK_HOST,
      unstable_extraMiddleware: middlewareProviders.map(provider => provider.middleware),
      websocketEndpoints: Object.assign(
        {},
        ...middlewareProviders.map(provider => provider.websocketEndpoints),
      ),
    },
  );
  scope.addCleanup(() => httpServer.close());
}
