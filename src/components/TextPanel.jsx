import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import AppText from './AppText';
import Panel from './Panel';

/** A card of prose. It is focusable, so a keyboard can scroll a screen that has no controls. */
const TextPanel = ({ caption, paragraphs }) => (
  <Panel caption={caption}>
    <View tabIndex={0} style={commonStyles.stack}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} tone="quiet">
          {paragraph}
        </AppText>
      ))}
    </View>
  </Panel>
);

TextPanel.propTypes = {
  caption: PropTypes.string.isRequired,
  paragraphs: PropTypes.arrayOf(PropTypes.string).isRequired,
};

export default TextPanel;
