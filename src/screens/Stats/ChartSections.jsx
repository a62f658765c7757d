import DonutChart from '../../components/Charts/DonutChart';
import ChartSection from '../../components/Stats/ChartSection';
import PuttingChart from '../../components/Stats/PuttingChart';
import ScoreTrendChart from '../../components/Stats/ScoreTrendChart';
import WeeklyMinutesChart from '../../components/Stats/WeeklyMinutesChart';
import { PRACTICE_TYPE_LABELS } from '../../constants/practice.constants';
import { sumBy } from '../../helpers/collection.helper';
import { formatInteger, formatPercent } from '../../helpers/format.helper';
import { summarizePutting } from '../../helpers/puttingStats.helper';
import {
  usePracticeMix,
  usePuttGroups,
  useRecentWeeks,
  useScoreTrend,
} from '../../hooks/Stats/useStatsQueries';
import useSettings from '../../hooks/useSettings';

const createMixSlices = (minutesByType) => {
  const totalMinutes = sumBy(minutesByType, ({ minutes }) => minutes);
  return minutesByType.map(({ type, minutes }) => ({
    label: PRACTICE_TYPE_LABELS[type],
    share: minutes / totalMinutes,
    valueText: `${formatPercent(minutes / totalMinutes)} · ${formatInteger(minutes)} min`,
  }));
};

export const ScoreTrendSection = (sectionProps) => {
  const query = useScoreTrend();

  return (
    <ChartSection
      query={query}
      emptyMessage="Finish 18 holes, or two nines, to start your trend."
      {...sectionProps}
    >
      {({ fullRounds, waitingNine }) =>
        fullRounds.length > 0 && (
          <ScoreTrendChart fullRounds={fullRounds} hasWaitingNine={waitingNine !== null} />
        )
      }
    </ChartSection>
  );
};

export const PuttingSection = (sectionProps) => {
  const { puttUnit } = useSettings();
  const query = usePuttGroups();

  return (
    <ChartSection
      query={query}
      emptyMessage="Log a putting session to see how you compare."
      {...sectionProps}
    >
      {(groups) => groups.length > 0 && <PuttingChart rows={summarizePutting(groups, puttUnit)} />}
    </ChartSection>
  );
};

export const PracticeMixSection = (sectionProps) => {
  const query = usePracticeMix();

  return (
    <ChartSection
      query={query}
      emptyMessage="Save a session to see where your practice time goes."
      {...sectionProps}
    >
      {(minutesByType) =>
        minutesByType.length > 0 && <DonutChart slices={createMixSlices(minutesByType)} />
      }
    </ChartSection>
  );
};

export const WeeklyMinutesSection = (sectionProps) => {
  const query = useRecentWeeks();

  return (
    <ChartSection query={query} {...sectionProps}>
      {(weeks) => <WeeklyMinutesChart weeks={weeks} />}
    </ChartSection>
  );
};
