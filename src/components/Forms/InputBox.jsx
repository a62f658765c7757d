import { useState } from 'react';
import { TextInput, View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../../styles/form.styles';
import { colors, maxFontScales } from '../../theme';
import AppIcon from '../AppIcon';

/** An outlined text input with an optional leading `icon` and trailing `accessory`. */
const InputBox = ({ icon, accessory, isInvalid = false, multiline = false, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.inputFrame,
        isFocused && styles.focusedFrame,
        isInvalid && styles.invalidFrame,
      ]}
    >
      {icon && (
        <View style={styles.inputIcon}>
          <AppIcon name={icon} tone="quiet" />
        </View>
      )}
      <TextInput
        multiline={multiline}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.gold}
        selectionColor={colors.selection}
        style={[styles.input, multiline && styles.multilineInput]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {accessory}
    </View>
  );
};

InputBox.propTypes = {
  icon: PropTypes.string,
  accessory: PropTypes.node,
  isInvalid: PropTypes.bool,
  multiline: PropTypes.bool,
};

export default InputBox;
