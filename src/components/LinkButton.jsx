import { memo } from 'react';
import PropTypes from 'prop-types';
import { styles } from '../styles/button.styles';
import AppText from './AppText';
import Touchable from './Touchable';

const LinkButton = ({ label, ...touchableProps }) => (
  <Touchable aria-label={label} style={styles.link} {...touchableProps}>
    <AppText variant="strong" tone="gold" isControl>
      {label}
    </AppText>
  </Touchable>
);

LinkButton.propTypes = { label: PropTypes.string.isRequired };

export default memo(LinkButton);
