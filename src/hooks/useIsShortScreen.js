import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

// The usable height that the logger needs to show every chip above its main buttons.
const MIN_TALL_SCREEN_HEIGHT = 700;

const useIsShortScreen = () => {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_TALL_SCREEN_HEIGHT;
};

export default useIsShortScreen;
