import PropTypes from 'prop-types';
import { MIN_CARRY_COUNT } from '../../helpers/carry.helper';
import { formatCount, NO_VALUE } from '../../helpers/format.helper';
import { formatDistance, getDisplayDistance } from '../../helpers/units.helper';
import DetailRow from '../DetailRow';
import LinkButton from '../LinkButton';
import Note from '../Note';
import Panel from '../Panel';
import RowList from '../RowList';

const FigureRow = ({ label, figure: { yards, carryCount }, unit, onAdopt }) => (
  <DetailRow
    label={label}
    description={formatCount(carryCount, 'shot')}
    value={formatDistance(yards, unit)}
  >
    {onAdopt && yards !== null && (
      <LinkButton
        label="Use"
        aria-label={`Use ${label.toLowerCase()} as carry`}
        onPress={() => onAdopt(yards)}
      />
    )}
  </DetailRow>
);

FigureRow.propTypes = {
  label: PropTypes.string.isRequired,
  figure: PropTypes.object.isRequired,
  unit: PropTypes.string.isRequired,
  onAdopt: PropTypes.func,
};

const CarryFigures = ({
  carries: { rangeAverage, wellStruck, band, partSwings, overall },
  unit,
  onAdopt,
}) => {
  const loggedPartSwings = partSwings.filter(({ carryCount }) => carryCount > 0);

  return (
    <>
      <Panel caption="Full swings">
        <RowList>
          <FigureRow label="Mean" figure={rangeAverage} unit={unit} onAdopt={onAdopt} />
          <FigureRow label="Well-struck median" figure={wellStruck} unit={unit} onAdopt={onAdopt} />
          <DetailRow
            label="Middle 80%"
            description="8 in 10 shots land here"
            value={
              band.lowYd === null
                ? NO_VALUE
                : `${getDisplayDistance(band.lowYd, unit)}–${formatDistance(band.highYd, unit)}`
            }
          />
        </RowList>
        <Note
          text={`Each needs ${MIN_CARRY_COUNT} logged carries. Well struck means pure or solid, and not fat, thin, topped or shanked. Tap Use to make a figure this club’s carry.`}
        />
      </Panel>
      {loggedPartSwings.length > 0 && (
        <Panel caption="Part swings">
          <RowList>
            {loggedPartSwings.map((figure) => (
              <FigureRow key={figure.category} label={figure.label} figure={figure} unit={unit} />
            ))}
            <FigureRow label="Every logged carry" figure={overall} unit={unit} />
          </RowList>
        </Panel>
      )}
    </>
  );
};

CarryFigures.propTypes = {
  carries: PropTypes.object.isRequired,
  unit: PropTypes.string.isRequired,
  onAdopt: PropTypes.func.isRequired,
};

export default CarryFigures;
