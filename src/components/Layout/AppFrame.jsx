import { View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DoubleTapProvider from '../../providers/DoubleTapProvider';
import { styles } from '../../styles/layout.styles';
import RootErrorBoundary from '../RootErrorBoundary';

/** The window: platform providers around a centred column with the root error boundary. */
const AppFrame = ({ children }) => (
  <GestureHandlerRootView style={styles.window}>
    <StatusBar style="light" />
    <SafeAreaProvider>
      <KeyboardProvider>
        <View role="main" style={styles.column}>
          <RootErrorBoundary>
            <DoubleTapProvider>{children}</DoubleTapProvider>
          </RootErrorBoundary>
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

AppFrame.propTypes = { children: PropTypes.node.isRequired };

export default AppFrame;
