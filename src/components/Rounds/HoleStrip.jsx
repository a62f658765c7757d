import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';
import { styles as choiceStyles } from '../../styles/choice.styles';
import { HOLE_CELL_WIDTH } from '../../styles/rounds.styles';
import { spacing } from '../../theme';
import HoleCell from './HoleCell';

const LEADING_CELL_COUNT = 3;

const StripCell = memo(function StripCell({ hole: { number, score }, isCurrent, onSelect }) {
  return (
    <HoleCell
      role="tab"
      aria-label={`Hole ${number}, ${score === null ? 'no score' : `score ${score}`}`}
      aria-selected={isCurrent}
      number={number}
      value={score}
      isHighlighted={isCurrent}
      onPress={() => onSelect(number)}
    />
  );
});

StripCell.propTypes = {
  hole: PropTypes.object.isRequired,
  isCurrent: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const HoleStrip = ({ holes, currentHole, onSelect }) => {
  const scrollRef = useRef(null);
  const scrollOffset =
    Math.max(holes.indexOf(currentHole) - LEADING_CELL_COUNT, 0) * (HOLE_CELL_WIDTH + spacing.xs);
  const scrollToCurrentHole = () => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: false });
  };

  useEffect(scrollToCurrentHole, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={choiceStyles.row}
      onContentSizeChange={scrollToCurrentHole}
    >
      {holes.map((hole) => (
        <StripCell
          key={hole.number}
          hole={hole}
          isCurrent={hole === currentHole}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
};

HoleStrip.propTypes = {
  holes: PropTypes.array.isRequired,
  currentHole: PropTypes.object.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default HoleStrip;
