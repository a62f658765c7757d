import PropTypes from 'prop-types';
import { nestedStyles } from '../styles/text.styles';
import AppText from './AppText';

/** The large number of a lead card, with a quiet `suffix`. */
const HeroFigure = ({ value, suffix }) => (
  <AppText variant="heroFigure" isControl>
    {value}
    {Boolean(suffix) && (
      <AppText tone="quiet" isControl style={nestedStyles.inHeroFigure}>
        {suffix}
      </AppText>
    )}
  </AppText>
);

HeroFigure.propTypes = {
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
  suffix: PropTypes.string,
};

export default HeroFigure;
