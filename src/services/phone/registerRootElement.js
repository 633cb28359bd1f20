import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import appConfig from '../../../app.json';

/** Registers `element`, under the phone's safe-area insets, as the component that the native projects start. */
export function registerRootElement(element) {
  function Root() {
    return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{element}</SafeAreaProvider>;
  }
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
