import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/common/Confirm';
import { paperIcons } from './components/common/Icon';
import { OfflineKeeper } from './components/offline/OfflineKeeper';
import { Toasts } from './components/shell/Toasts';
import { Gate } from './navigation/Gate';
import { GestureRoot } from './navigation/GestureRoot';
import { ServicesContext, type Services } from './services/services';
import { createStore } from './store/store';
import { darkTheme, lightTheme } from './styles/theme';

/** The whole app. Every entry point calls this, with the services that it chooses. */
export function buildApp(services: Services) {
  const store = createStore(services);

  return function Dormer() {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureRoot>
            <SafeAreaProvider>
              <PaperProvider theme={theme} settings={paperIcons}>
                <StatusBar style="light" />
                <OfflineKeeper />
                <ConfirmProvider>
                  <Gate />
                </ConfirmProvider>
                <Toasts />
              </PaperProvider>
            </SafeAreaProvider>
          </GestureRoot>
        </Provider>
      </ServicesContext>
    );
  };
}
