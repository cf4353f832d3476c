import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DeviceContext } from './src/hooks/useDevice.js';
import { i18n } from './src/locales/index.js';
import AppNavigation from './src/navigation/AppNavigation.js';
import { createAppStore } from './src/store/index.js';
import { launchApp, subscribeToDevice } from './src/store/lifecycleThunks.js';
import ThemeProvider from './src/theme/ThemeProvider.js';

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(launchApp());
    return store.dispatch(subscribeToDevice());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={services.device}>
            <Provider store={store}>
              <ThemeProvider>
                <AppNavigation />
              </ThemeProvider>
            </Provider>
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
