import PropTypes from 'prop-types';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import FigureTable from '../../components/FigureTable';
import Note from '../../components/Note';
import RetryBanner from '../../components/RetryBanner';
import ChartSection from '../../components/Stats/ChartSection';
import { findDrill } from '../../helpers/drill.helper';
import {
  describeMovement,
  describeNoLaggard,
  describePracticeShare,
  describeShortfall,
  formatStatRate,
  GAME_PARTS,
} from '../../helpers/practiseNextText.helper';
import useSessionStart from '../../hooks/Practice/useSessionStart';
import { usePracticeAdvice } from '../../hooks/Stats/useStatsQueries';

const COLUMNS = [{ label: 'You', tone: 'gold' }, { label: 'Typical' }];

const createComparisonRow = ({ statName, rate, typicalRate }) => ({
  key: statName,
  name: GAME_PARTS[statName].statLabel,
  figures: [formatStatRate(statName, rate), formatStatRate(statName, typicalRate)],
});

const LaggardAdvice = ({ comparison, recentSessions }) => {
  const start = useSessionStart();
  const { statName } = comparison.laggard;
  const drill = findDrill(GAME_PARTS[statName].drillId);

  return (
    <>
      <AppText variant="cardTitle">{GAME_PARTS[statName].name}</AppText>
      <AppText>{describeShortfall(comparison)}</AppText>
      <Note icon="timer-outline" text={describePracticeShare(recentSessions, statName)} />
      <Note icon="chart-line" text={describeMovement(comparison)} />
      {start.hasFailed && <RetryBanner onRetry={start.retry} />}
      <ActionButton
        label={`Start drill: ${drill.name}`}
        variant="primary"
        onPress={() => start.run({ type: drill.type, drillId: drill.id })}
      />
    </>
  );
};

LaggardAdvice.propTypes = {
  comparison: PropTypes.object.isRequired,
  recentSessions: PropTypes.array.isRequired,
};

const PractiseNextSection = (sectionProps) => {
  const query = usePracticeAdvice();

  return (
    <ChartSection isLead query={query} {...sectionProps}>
      {({ comparison, recentSessions }) => (
        <>
          {comparison.laggard ? (
            <LaggardAdvice comparison={comparison} recentSessions={recentSessions} />
          ) : (
            <AppText>{describeNoLaggard(comparison)}</AppText>
          )}
          {comparison.shortfalls?.length > 0 && (
            <>
              <FigureTable
                nameLabel={`Last ${comparison.roundCount} rounds`}
                columns={COLUMNS}
                rows={comparison.shortfalls.map(createComparisonRow)}
              />
              <AppText variant="tiny" tone="quiet">
                Typical figures by handicap: Break X Golf.
              </AppText>
            </>
          )}
        </>
      )}
    </ChartSection>
  );
};

export default PractiseNextSection;
