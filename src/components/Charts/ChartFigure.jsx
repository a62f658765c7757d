import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../../styles/common.styles';

/** Presents a chart to screen readers as one image with a spoken `summary`. */
const ChartFigure = ({ summary, ...viewProps }) => (
  <View accessible role="img" aria-label={summary} style={commonStyles.stack} {...viewProps} />
);

ChartFigure.propTypes = { summary: PropTypes.string.isRequired };

export default ChartFigure;
