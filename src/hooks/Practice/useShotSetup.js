import { useMemo, useState } from 'react';
import { findRememberedTarget, getStripClubs, rankClubs } from '../../helpers/clubStrip.helper';
import { getSelectableClubs } from '../../helpers/club.helper';

/**
 * The club, target and swing length of the next shot. They change at the tap, ahead of their
 * write, so a strike tapped straight afterwards uses them.
 */
const useShotSetup = ({ session, clubs, selections: storedSelections }, logger) => {
  const [selections, setSelections] = useState(storedSelections);
  const [swing, setSwing] = useState(session.selectedSwing);
  const practiceType = session.type;

  return useMemo(() => {
    const rankedClubs = rankClubs(clubs, selections, practiceType);
    const clubId = rankedClubs[0]?.id ?? null;

    const saveSelection = (values) => {
      const selection = { ...values, practiceType };
      setSelections((previousSelections) => [selection, ...previousSelections]);
      if (selection.clubId !== null) logger.saveSelection(selection);
    };

    return {
      values: { clubId, swing, ...findRememberedTarget(selections, clubId, practiceType) },
      bagClubs: getSelectableClubs(clubs),
      stripClubs: getStripClubs(rankedClubs),
      hasSwingChoice: practiceType === 'wedges',
      selectClub: (selectedClubId) =>
        saveSelection({
          clubId: selectedClubId,
          ...findRememberedTarget(selections, selectedClubId, practiceType),
        }),
      selectTarget: (target) => saveSelection({ clubId, ...target }),
      selectSwing: (selectedSwing) => {
        setSwing(selectedSwing);
        logger.saveState('Swing length', 'selectedSwing', selectedSwing);
      },
    };
  }, [clubs, selections, swing, practiceType, logger]);
};

export default useShotSetup;
