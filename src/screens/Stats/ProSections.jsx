import { memo } from 'react';
import LockedPreview from '../../components/Pro/LockedPreview';
import useSettings from '../../hooks/useSettings';
import {
  PracticeMixSection,
  PuttingSection,
  ScoreTrendSection,
  WeeklyMinutesSection,
} from './ChartSections';
import PatternSection from './PatternSection';
import PractiseNextSection from './PractiseNextSection';

const SECTIONS = [
  {
    Section: PractiseNextSection,
    caption: 'Practise next',
    sketch: 'table',
    description: 'The part of your game that lags golfers of your handicap, and a drill for it.',
  },
  {
    Section: ScoreTrendSection,
    caption: 'Score trend',
    sketch: 'line',
    description: 'Every round you have played, on one line.',
  },
  {
    Section: PuttingSection,
    caption: 'Putts holed against the tour',
    sketch: 'bars',
    description: 'How often you hole out from each distance, beside the tour average.',
  },
  {
    Section: PatternSection,
    caption: 'Shot pattern',
    sketch: 'bars',
    description: 'Your strike, shape and miss for each club, read out in plain words.',
  },
  {
    Section: PracticeMixSection,
    caption: 'Practice mix, all time',
    sketch: 'donut',
    description: 'Where your practice time goes.',
  },
  {
    Section: WeeklyMinutesSection,
    caption: 'Minutes per week',
    sketch: 'columns',
    description: 'Each week’s practice against your target.',
  },
];

/** Without Pro no section is mounted, so none of its figures are read. */
const ProSections = () => {
  const { proUnlocked } = useSettings();

  return SECTIONS.map(({ Section, caption, ...previewProps }, index) =>
    proUnlocked ? (
      <Section key={caption} caption={caption} />
    ) : (
      <LockedPreview key={caption} caption={caption} isPrimary={index === 0} {...previewProps} />
    ),
  );
};

export default memo(ProSections);
