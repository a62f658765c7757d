import Constants from 'expo-constants';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import TextPanel from '../../components/TextPanel';

const PRIVACY_PARAGRAPHS = [
  'Strikebook has no account, no ads, no tracking and no server. It collects nothing about you. Your journal is stored on this phone, and leaves it only when you share an export or a backup yourself.',
  'Buying or restoring Pro, and checking that you own it, goes through the App Store or Google Play. Strikebook never sees your name or payment details.',
  'An iPhone’s own whole-phone backup may hold a copy of your journal. On Android, Strikebook opts out of the system’s cloud backup.',
  'Delete all data, in Settings, removes everything that you have entered.',
];

const CREDIT_PARAGRAPHS = [
  'Tour averages and the bogey golfer’s putting: Mark Broadie, Every Shot Counts, as quoted by Golfing Focus and AvidGolfer.',
  'Typical figures by handicap: Break X Golf, from 3,788 rounds by 1,116 golfers.',
  'Inter and Playfair Display are used under the SIL Open Font License, and Material Design Icons under the Apache License 2.0.',
  'The handicap estimate is unofficial. Strikebook is not connected with any tour or golf association.',
];

const AboutScreen = () => (
  <FlowLayout title="About Strikebook" subtitle={`Version ${Constants.expoConfig?.version}`}>
    <ScrollBody>
      <TextPanel caption="Privacy" paragraphs={PRIVACY_PARAGRAPHS} />
      <TextPanel caption="Credits" paragraphs={CREDIT_PARAGRAPHS} />
    </ScrollBody>
  </FlowLayout>
);

export default AboutScreen;
