import {useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/shell/ErrorBoundary';
import {StoreProvider} from './components/shell/StoreProvider';
import {ThemeProvider} from './components/shell/ThemeProvider';
import {RootNavigation} from './components/navigation/RootNavigation';
import type {DeviceServices} from './services/device/device-services';
import {initializeTranslation} from './translation';
import {Formatter} from './translation/formatter';
import {FormatterContext} from './translation/formatter-context';

interface AppProps {
  deviceServices: DeviceServices;
}

export function App({deviceServices}: AppProps): ReactElement {
  const [formatter] = useState(() => {
    initializeTranslation(deviceServices.locale);
    return new Formatter(deviceServices.locale);
  });

  return (
    <GestureHandlerRootView>
      {/* The header is the dark brand colour in both themes. */}
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <FormatterContext value={formatter}>
            <StoreProvider deviceServices={deviceServices}>
              <ThemeProvider>
                <ErrorBoundary>
                  <RootNavigation />
                </ErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </FormatterContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
