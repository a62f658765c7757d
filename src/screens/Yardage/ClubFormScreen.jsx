import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import ChoiceField from '../../components/Forms/ChoiceField';
import FieldRow from '../../components/Forms/FieldRow';
import FormBody from '../../components/Forms/FormBody';
import TextField from '../../components/Forms/TextField';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import Note from '../../components/Note';
import SaveActionButton from '../../components/SaveActionButton';
import { CLUB_KIND_LABELS } from '../../constants/clubs.constants';
import { createOptions, findById } from '../../helpers/collection.helper';
import { formatFieldNumber } from '../../helpers/format.helper';
import { formatFieldDistance } from '../../helpers/units.helper';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSettings from '../../hooks/useSettings';
import { useClubActions, useClubList } from '../../hooks/Yardage/useClubs';
import { createClubFormSchema } from '../../schemas/club.schema';

const NEW_CLUB = { name: '', kind: 'iron', loft: null, carryYd: null, totalYd: null };

const ClubForm = ({ clubs }) => {
  const navigation = useNavigation();
  const { clubId, adoptedCarryYd } = useRoute().params ?? {};
  const { distanceUnit: unit } = useSettings();
  const { saveValues, setRetired } = useClubActions();
  const club = findById(clubs, clubId) ?? NEW_CLUB;
  const otherClubs = clubs.filter(({ id }) => id !== clubId);
  const form = useSchemaForm(createClubFormSchema({ club, otherClubs, unit }), {
    name: club.name,
    kind: club.kind,
    loft: formatFieldNumber(club.loft),
    carryYd: formatFieldDistance(adoptedCarryYd ?? club.carryYd, unit),
    totalYd: formatFieldDistance(club.totalYd, unit),
  });

  const handleRetire = async () => {
    await setRetired(clubId, true);
    navigation.goBack();
  };

  return (
    <FlowLayout title={clubId ? 'Edit club' : 'Add a club'}>
      <FormBody
        form={form}
        onSave={(values) => saveValues(clubId, values)}
        onSaved={() => navigation.goBack()}
      >
        {adoptedCarryYd && (
          <Note
            tone="gold"
            text="That carry is past this club’s total. Update the total, then save."
          />
        )}
        <FieldRow>
          <TextField name="name" label="Name" autoCorrect={false} />
          <TextField name="loft" label="Loft (degrees)" inputMode="decimal" />
        </FieldRow>
        <ChoiceField
          name="kind"
          label="Kind"
          layout="wrap"
          options={createOptions(CLUB_KIND_LABELS)}
        />
        <FieldRow>
          <TextField name="carryYd" label={`Carry (${unit})`} inputMode="decimal" />
          <TextField name="totalYd" label={`Total (${unit})`} inputMode="decimal" />
        </FieldRow>
        {clubId && !club.retired && (
          <>
            <SaveActionButton
              label="Retire club"
              isDisabled={form.formState.isDirty}
              icon="archive-outline"
              onPress={handleRetire}
            />
            <Note text="A retired club leaves the pickers and keeps its history. Bring it back from your bag in Settings." />
          </>
        )}
      </FormBody>
    </FlowLayout>
  );
};

ClubForm.propTypes = { clubs: PropTypes.array.isRequired };

const ClubFormScreen = () => {
  const query = useClubList({ appliesOwnWrites: true });

  return (
    <QueryScreen title="Club" query={query}>
      {(clubs) => <ClubForm clubs={clubs} />}
    </QueryScreen>
  );
};

export default ClubFormScreen;
