import { useEffect, useMemo, useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { isRoundComplete } from '../../helpers/round.helper';
import { applyHoleChange } from '../../reducers/scorecard.reducer';
import { playHaptic } from '../../services/haptics.service';
import {
  clearScorecardUndo,
  recordHoleTap,
  saveCurrentHole,
  undoHoleTap,
} from '../../services/scorecard.db.js';
import useDatabase from '../useDatabase';
import useWriteQueue from '../useWriteQueue';

/** The hole on screen and the scorecard's writes. `actions` is referentially stable. */
const useScorecard = (round, updateData) => {
  const database = useDatabase();
  const navigation = useNavigation();
  const { holeNumber } = useRoute().params;
  const queue = useWriteQueue();
  const [rejection, setRejection] = useState(undefined);
  const { enqueue } = queue;
  const roundId = round.id;
  const isComplete = isRoundComplete(round);

  const actions = useMemo(() => {
    const goToHole = (number) => navigation.setParams({ holeNumber: number });

    const recordTap = ({ label, holeId, field, value }) => {
      const run = async () => {
        const result = await recordHoleTap(database, holeId, field, value);
        setRejection(result.rejection);
        if (result.hole) {
          updateData((data) => applyHoleChange(data, { hole: result.hole, canUndo: true }));
        }
      };
      enqueue({ label, run });
      playHaptic('select');
    };

    const undo = () => {
      const run = async () => {
        const change = await undoHoleTap(database, roundId);
        if (change === null) return;
        setRejection(undefined);
        updateData((data) => applyHoleChange(data, change));
        goToHole(change.hole.number);
      };
      enqueue({ label: 'Undo', run });
      playHaptic('undo');
    };

    return { goToHole, recordTap, undo };
  }, [database, navigation, roundId, enqueue, updateData]);

  useEffect(() => {
    if (holeNumber === undefined) return;
    enqueue({
      label: `Hole ${holeNumber}`,
      key: 'currentHole',
      run: () => saveCurrentHole(database, roundId, holeNumber),
    });
  }, [database, roundId, holeNumber, enqueue]);

  // On a complete round, Undo must not reach corrections from an earlier visit.
  useEffect(() => {
    if (!isComplete) return;
    const run = async () => {
      await clearScorecardUndo(database, roundId);
      updateData((data) => ({ ...data, canUndo: false }));
    };
    enqueue({ label: 'Opening the card', run });
  }, [database, roundId, isComplete, enqueue, updateData]);

  // Editing the round's details can remove the hole that the route names.
  const hole =
    round.holes.find(({ number }) => number === (holeNumber ?? round.currentHole)) ??
    round.holes[0];

  return { hole, rejection: rejection?.holeId === hole.id ? rejection : undefined, queue, actions };
};

export default useScorecard;
