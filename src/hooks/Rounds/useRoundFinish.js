import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { getUnscoredHoles } from '../../helpers/round.helper';
import { getRound } from '../../services/roundQueries.db.js';
import { completeRound } from '../../services/rounds.db.js';
import useDatabase from '../useDatabase';
import useDisclosure from '../useDisclosure';
import useFinishFlow from '../useFinishFlow';

/** `requestFinish` completes a fully scored round, and otherwise opens `blankHolesDialog`. */
const useRoundFinish = (roundId) => {
  const database = useDatabase();
  const finishFlow = useFinishFlow();
  const blankHolesDialog = useDisclosure();
  const openBlankHolesDialog = blankHolesDialog.open;

  const finishRound = useCallback(
    async (keptNine) => {
      await completeRound(database, roundId, keptNine);
      finishFlow(ROUTES.ROUND_SUMMARY, { roundId });
    },
    [database, roundId, finishFlow],
  );

  const requestFinish = useCallback(async () => {
    const { holes } = await database.read((sql) => getRound(sql, roundId));
    if (getUnscoredHoles(holes).length > 0) openBlankHolesDialog();
    else await finishRound();
  }, [database, roundId, finishRound, openBlankHolesDialog]);

  return { requestFinish, finishRound, blankHolesDialog };
};

export default useRoundFinish;
