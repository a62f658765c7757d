import { useWindowDimensions } from 'react-native';

const useHasLargeText = () => useWindowDimensions().fontScale > 1;

export default useHasLargeText;
