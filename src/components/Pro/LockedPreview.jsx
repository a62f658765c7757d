import PropTypes from 'prop-types';
import { Path, Svg } from 'react-native-svg';
import { colors } from '../../theme';
import AppText from '../AppText';
import ChartFigure from '../Charts/ChartFigure';
import Note from '../Note';
import Panel from '../Panel';
import PurchaseControls from './PurchaseControls';

// Fixed outlines with no figures: they neither reveal the user's data nor pose as it.
const SKETCHES = {
  line: { strokeWidth: 3, d: 'M4 12L40 22L76 8L112 28L148 34L184 24L220 44L256 38L296 52' },
  bars: { strokeWidth: 9, d: 'M5 8H280M5 23H200M5 38H120M5 53H50' },
  donut: {
    strokeWidth: 9,
    d: 'M94 6A24 24 0 0 1 100 52M86 54A24 24 0 0 1 66 30M69 18A24 24 0 0 1 81 8M150 15H230M150 30H210M150 45H190',
  },
  columns: {
    strokeWidth: 16,
    d: 'M24 52V30M60 52V14M96 52V38M132 52V20M168 52V8M204 52V26M240 52V16M276 52V22',
  },
  table: {
    strokeWidth: 7,
    d: 'M5 10H80M110 10H190M220 10H295M5 30H60M110 30H170M220 30H260M5 50H70M110 50H150M220 50H280',
  },
};

const LockedPreview = ({ caption, description, sketch, isPrimary }) => (
  <Panel caption={caption} accessory={<Note icon="lock-outline" tone="gold" text="Pro" />}>
    <ChartFigure summary={`Locked preview: ${caption}`}>
      <Svg width="100%" height={60} viewBox="0 0 300 60">
        <Path
          {...SKETCHES[sketch]}
          fill="none"
          stroke={colors.goldBorder}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </ChartFigure>
    <AppText>{description}</AppText>
    <PurchaseControls isPrimary={isPrimary} />
  </Panel>
);

LockedPreview.propTypes = {
  caption: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
  sketch: PropTypes.oneOf(Object.keys(SKETCHES)).isRequired,
  isPrimary: PropTypes.bool,
};

export default LockedPreview;
