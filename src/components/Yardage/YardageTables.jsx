import PropTypes from 'prop-types';
import { SWING_LABELS } from '../../constants/practice.constants';
import { MIN_CARRY_COUNT } from '../../helpers/carry.helper';
import { formatInteger, NO_VALUE } from '../../helpers/format.helper';
import { getDisplayDistance } from '../../helpers/units.helper';
import FigureTable from '../FigureTable';
import Note from '../Note';
import Panel from '../Panel';

const CLUB_COLUMNS = [
  { label: 'Carry' },
  { label: 'Total' },
  { label: 'Range', tone: 'gold' },
  { label: 'Shots', tone: 'quiet' },
];
const WEDGE_COLUMNS = Object.values(SWING_LABELS).map((label) => ({ label }));

const getWedgeFigures = ({ rangeAverage, partSwings }) => [
  rangeAverage,
  ...partSwings.filter(({ category }) => category in SWING_LABELS),
];

const YardageTables = ({ clubs, unit, onSelectClub }) => {
  const wedges = clubs.filter((club) => club.kind === 'wedge');
  const formatCell = (yards) => getDisplayDistance(yards, unit) ?? NO_VALUE;
  const createRow = (club, figures) => ({
    key: club.id,
    name: club.name,
    figures,
    onPress: () => onSelectClub(club.id),
  });

  const clubRows = clubs.map((club) =>
    createRow(club, [
      ...[club.carryYd, club.totalYd, club.rangeAverage.yards].map(formatCell),
      formatInteger(club.rangeAverage.carryCount),
    ]),
  );
  const wedgeRows = wedges.map((club) =>
    createRow(
      club,
      getWedgeFigures(club).map(({ yards }) => formatCell(yards)),
    ),
  );

  return (
    <>
      <Panel caption="Clubs">
        <FigureTable nameLabel="Club" columns={CLUB_COLUMNS} rows={clubRows} />
        <Note
          text={`Shots counts the full swings you logged a carry for. Range is their mean, from ${MIN_CARRY_COUNT} on. Tap a club for more.`}
        />
      </Panel>
      {wedges.length > 0 && (
        <Panel caption="Wedge carries">
          <FigureTable nameLabel="Wedge" columns={WEDGE_COLUMNS} rows={wedgeRows} />
        </Panel>
      )}
    </>
  );
};

YardageTables.propTypes = {
  clubs: PropTypes.array.isRequired,
  unit: PropTypes.string.isRequired,
  onSelectClub: PropTypes.func.isRequired,
};

export default YardageTables;
