import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Returns `finishFlow(name, params)`, which replaces every screen above the tabs with one. */
const useFinishFlow = () => {
  const navigation = useNavigation();

  return useCallback(
    (name, params) => {
      const rootStack = navigation.getParent() ?? navigation;
      const [tabsRoute] = rootStack.getState().routes;
      rootStack.reset({ index: 1, routes: [tabsRoute, { name, params }] });
    },
    [navigation],
  );
};

export default useFinishFlow;
