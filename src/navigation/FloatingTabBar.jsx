import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import TransitionView from '../components/TransitionView';
import { ROUTES } from '../constants/routes.constants';
import { styles } from '../styles/tabBar.styles';
import { spacing } from '../theme';

const TAB_ICONS = {
  [ROUTES.HOME]: 'home-variant',
  [ROUTES.PRACTICE]: 'golf-tee',
  [ROUTES.ROUNDS]: 'flag-variant',
  [ROUTES.STATS]: 'chart-line',
  [ROUTES.YARDAGE]: 'ruler',
};

const FloatingTabBar = ({ state, navigation, insets }) => {
  const tabPercent = 100 / state.routes.length;

  return (
    <View style={[styles.pill, { marginBottom: insets.bottom + spacing.sm }]}>
      <View role="tablist" style={styles.tabList}>
        <TransitionView
          property="left"
          style={[
            styles.highlight,
            { width: `${tabPercent}%`, left: `${state.index * tabPercent}%` },
          ]}
        />
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'gold' : 'quiet';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <AppIcon name={TAB_ICONS[name]} tone={tone} />
              <AppText variant="tiny" tone={tone} isControl numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

FloatingTabBar.propTypes = {
  state: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
  insets: PropTypes.object.isRequired,
};

export default FloatingTabBar;
