import { View } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RootErrorBoundary from './src/components/RootErrorBoundary';
import RootStack from './src/navigation/RootStack';
import CalendarProvider from './src/providers/CalendarProvider';
import DatabaseProvider from './src/providers/DatabaseProvider';
import SettingsProvider from './src/providers/SettingsProvider';
import { styles } from './src/styles/layout.styles';
import { fontAssets, navigationTheme, paperTheme } from './src/theme';

const App = ({ openConnection }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app still runs, in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <View role="main" style={styles.column}>
            <RootErrorBoundary>
              <DatabaseProvider openConnection={openConnection}>
                <CalendarProvider>
                  <SettingsProvider>
                    <PaperProvider theme={paperTheme}>
                      <NavigationContainer
                        theme={navigationTheme}
                        documentTitle={{ enabled: false }}
                      >
                        {isReady && <RootStack />}
                      </NavigationContainer>
                    </PaperProvider>
                  </SettingsProvider>
                </CalendarProvider>
              </DatabaseProvider>
            </RootErrorBoundary>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

App.propTypes = { openConnection: PropTypes.func.isRequired };

export default App;
