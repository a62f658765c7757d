import { useNavigation } from '@react-navigation/native';

/** Returns `finishFlow(name, params)`, which replaces every screen above the tabs with one. */
const useFinishFlow = () => {
  const navigation = useNavigation();

  return (name, params) => {
    const rootStack = navigation.getParent() ?? navigation;
    const [tabsRoute] = rootStack.getState().routes;
    rootStack.reset({ index: 1, routes: [tabsRoute, { name, params }] });
  };
};

export default useFinishFlow;
