import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../../styles/common.styles';
import AlertText from '../AlertText';
import AppText from '../AppText';

/** Puts `label` above a control and `errorMessage`, or else `hint`, below it. */
const LabelledField = ({ label, hint, errorMessage, children }) => (
  <View style={commonStyles.tightStack}>
    <AppText variant="caption" tone="quiet" isControl>
      {label}
    </AppText>
    {children}
    {errorMessage && <AlertText text={errorMessage} />}
    {hint && !errorMessage && (
      <AppText variant="small" tone="quiet">
        {hint}
      </AppText>
    )}
  </View>
);

LabelledField.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  errorMessage: PropTypes.string,
  children: PropTypes.node.isRequired,
};

export default LabelledField;
