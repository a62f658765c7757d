import { Children } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import useHasLargeText from '../../hooks/useHasLargeText';
import { commonStyles } from '../../styles/common.styles';

/** Puts fields side by side in equal columns, or one above the other with enlarged text. */
const FieldRow = ({ children }) => {
  if (useHasLargeText()) return <View style={commonStyles.looseStack}>{children}</View>;
  return (
    <View style={commonStyles.equalRow}>
      {Children.map(children, (field) => (
        <View style={commonStyles.fill}>{field}</View>
      ))}
    </View>
  );
};

FieldRow.propTypes = { children: PropTypes.node.isRequired };

export default FieldRow;
