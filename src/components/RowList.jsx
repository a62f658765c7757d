import { Children } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';

/** Stacks `children` with a divider between each pair. */
const RowList = ({ children }) => (
  <View>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && commonStyles.divided}>
        {row}
      </View>
    ))}
  </View>
);

RowList.propTypes = { children: PropTypes.node };

export default RowList;
