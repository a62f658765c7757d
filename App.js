import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import PropTypes from 'prop-types';
import { PaperProvider } from 'react-native-paper';
import AppFrame from './src/components/Layout/AppFrame';
import RootStack from './src/navigation/RootStack';
import BillingProvider from './src/providers/BillingProvider';
import CalendarProvider from './src/providers/CalendarProvider';
import DatabaseProvider from './src/providers/DatabaseProvider';
import DeviceServicesProvider from './src/providers/DeviceServicesProvider';
import SettingsProvider from './src/providers/SettingsProvider';
import { fontAssets, navigationTheme, paperTheme } from './src/theme';

const App = ({ openConnection, billing, files, reminders }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app still runs, in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;

  return (
    <AppFrame>
      <DatabaseProvider openConnection={openConnection}>
        <CalendarProvider>
          <SettingsProvider>
            <DeviceServicesProvider files={files} reminders={reminders}>
              <BillingProvider billing={billing}>
                <PaperProvider theme={paperTheme}>
                  <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                    {areFontsSettled && <RootStack />}
                  </NavigationContainer>
                </PaperProvider>
              </BillingProvider>
            </DeviceServicesProvider>
          </SettingsProvider>
        </CalendarProvider>
      </DatabaseProvider>
    </AppFrame>
  );
};

App.propTypes = {
  openConnection: PropTypes.func.isRequired,
  billing: PropTypes.object.isRequired,
  files: PropTypes.object.isRequired,
  reminders: PropTypes.object.isRequired,
};

export default App;
