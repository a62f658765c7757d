import { useState } from 'react';
import { View } from 'react-native';
import SheetButton from '../../components/SheetButton';
import ChartSection from '../../components/Stats/ChartSection';
import PatternCharts from '../../components/Stats/PatternCharts';
import { createClubOptions } from '../../helpers/club.helper';
import { useShotPattern } from '../../hooks/Stats/useStatsQueries';
import { styles } from '../../styles/choice.styles';

const PERIOD_OPTIONS = [
  { value: null, label: 'All time' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

// Retired clubs keep their history, so they stay in this filter.
const createClubFilterOptions = (clubs) => [
  { value: null, label: 'All clubs' },
  ...createClubOptions(clubs.filter((club) => club.kind !== 'putter')),
];

const getFilterProps = (options, value) => ({
  options,
  value,
  icon: 'chevron-down',
  label: options.find((option) => option.value === value)?.label ?? 'Club',
});

const PatternSection = (sectionProps) => {
  const [clubId, setClubId] = useState(null);
  const [dayCount, setDayCount] = useState(null);
  const query = useShotPattern(clubId, dayCount);

  return (
    <ChartSection query={query} {...sectionProps}>
      {({ pattern, clubs }) => (
        <>
          <View style={styles.row}>
            <SheetButton
              title="Club"
              {...getFilterProps(createClubFilterOptions(clubs), clubId)}
              onChange={setClubId}
            />
            <SheetButton
              title="Period"
              {...getFilterProps(PERIOD_OPTIONS, dayCount)}
              onChange={setDayCount}
            />
          </View>
          <PatternCharts pattern={pattern} />
        </>
      )}
    </ChartSection>
  );
};

export default PatternSection;
