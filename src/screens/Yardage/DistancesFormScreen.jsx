import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import FieldRow from '../../components/Forms/FieldRow';
import FormBody from '../../components/Forms/FormBody';
import TextField from '../../components/Forms/TextField';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import { UNIT_NAMES } from '../../constants/units.constants';
import { getSelectableClubs } from '../../helpers/club.helper';
import { formatFieldDistance } from '../../helpers/units.helper';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSettings from '../../hooks/useSettings';
import { useClubActions, useClubList } from '../../hooks/Yardage/useClubs';
import { createDistancesFormSchema } from '../../schemas/club.schema';

const FIELD_LABELS = { carryYd: 'carry', totalYd: 'total' };

const DistancesForm = ({ clubs }) => {
  const navigation = useNavigation();
  const { distanceUnit } = useSettings();
  const { saveDistances } = useClubActions();
  const form = useSchemaForm(createDistancesFormSchema(clubs, distanceUnit), {
    clubs: clubs.map(({ id, carryYd, totalYd }) => ({
      id,
      carryYd: formatFieldDistance(carryYd, distanceUnit),
      totalYd: formatFieldDistance(totalYd, distanceUnit),
    })),
  });

  return (
    <FlowLayout title="Edit distances" subtitle={`In ${UNIT_NAMES[distanceUnit]}`}>
      <FormBody
        form={form}
        onSave={(values) => saveDistances(values.clubs)}
        onSaved={() => navigation.goBack()}
      >
        {clubs.map((club, index) => (
          <FieldRow key={club.id}>
            {Object.entries(FIELD_LABELS).map(([field, label]) => (
              <TextField
                key={field}
                name={`clubs.${index}.${field}`}
                label={`${club.name} ${label}`}
                inputMode="decimal"
                selectTextOnFocus
              />
            ))}
          </FieldRow>
        ))}
      </FormBody>
    </FlowLayout>
  );
};

DistancesForm.propTypes = { clubs: PropTypes.array.isRequired };

const DistancesFormScreen = () => {
  const query = useClubList({ appliesOwnWrites: true });

  return (
    <QueryScreen title="Edit distances" query={query}>
      {(clubs) => <DistancesForm clubs={getSelectableClubs(clubs)} />}
    </QueryScreen>
  );
};

export default DistancesFormScreen;
