import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { isRoundComplete } from '../../helpers/round.helper';
import { deleteRound } from '../../services/rounds.db.js';
import useDatabase from '../useDatabase';

const useRoundActions = () => {
  const database = useDatabase();
  const navigation = useNavigation();

  return {
    openRound: (round) =>
      navigation.navigate(isRoundComplete(round) ? ROUTES.ROUND_SUMMARY : ROUTES.SCORECARD, {
        roundId: round.id,
      }),
    removeRound: (roundId) => deleteRound(database, roundId),
  };
};

export default useRoundActions;
