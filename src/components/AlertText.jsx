import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import PropTypes from 'prop-types';
import AppText from './AppText';

/**
 * A message that screen readers speak when it appears. The alert role alone is silent on phones.
 */
const AlertText = ({ text, ...textProps }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <AppText role="alert" variant="small" tone="warning" {...textProps}>
      {text}
    </AppText>
  );
};

AlertText.propTypes = { text: PropTypes.string.isRequired };

export default AlertText;
