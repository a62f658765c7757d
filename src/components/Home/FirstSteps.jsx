import PropTypes from 'prop-types';
import { ROUTES } from '../../constants/routes.constants';
import DetailRow from '../DetailRow';
import Panel from '../Panel';
import RowList from '../RowList';

const STEPS = [
  {
    route: ROUTES.NEW_SESSION,
    icon: 'golf-tee',
    label: 'Log your first session',
    description: 'One tap a ball, then write down what clicked.',
  },
  {
    route: ROUTES.ROUND_SETUP,
    icon: 'flag-variant',
    label: 'Add three rounds',
    description: 'Past totals are enough for a handicap estimate.',
  },
  {
    route: ROUTES.DISTANCES_FORM,
    icon: 'ruler',
    label: 'Fill in your yardage book',
    description: 'See the gaps and overlaps in your bag.',
  },
  {
    route: ROUTES.IMPORT,
    icon: 'file-import-outline',
    label: 'Bring your history',
    description: 'From a launch monitor or a spreadsheet of scores.',
  },
];

const FirstSteps = ({ onOpenRoute }) => (
  <Panel caption="First steps">
    <RowList>
      {STEPS.map(({ route, ...rowProps }) => (
        <DetailRow key={route} {...rowProps} onPress={() => onOpenRoute(route)} />
      ))}
    </RowList>
  </Panel>
);

FirstSteps.propTypes = { onOpenRoute: PropTypes.func.isRequired };

export default FirstSteps;
