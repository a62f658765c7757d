// Sessions store a drill's `id` and each ball's step index, so a released drill's id, steps and
// scoring must not change. `clubName` refers to the default bag.
import {
  CARRY_SCORING,
  FAIRWAY_SCORING,
  GREEN_SCORING,
  HOLED_SCORING,
  PACE_SCORING,
  PROXIMITY_SCORING,
  STRIKE_SCORING,
} from './drillScoring.constants';

const repeatSteps = (steps, count) => Array.from({ length: count }, () => steps).flat();

const createPuttSteps = (distancesFt) => distancesFt.map((distanceFt) => ({ distanceFt }));

const createTargetSteps = (clubName, targetsYd) =>
  targetsYd.map((targetYd) => ({ clubName, targetYd }));

const createClubSteps = (clubNames) => clubNames.map((clubName) => ({ clubName }));

export const DRILLS = [
  {
    id: 'four_corners',
    name: 'Four Corners',
    skill: 'Short putts',
    type: 'putting',
    instructions:
      'Pick a hole with some slope. Putt from above, right, below and left of it, then step back and go round again.',
    steps: createPuttSteps([3, 5, 6, 8]).flatMap((step) => repeatSteps([step], 4)),
    scoring: HOLED_SCORING,
  },
  {
    id: 'never_twice',
    name: 'Never Twice',
    skill: 'Short and middle putts',
    type: 'putting',
    instructions:
      'The length changes on every putt, as it does on the course. Use one ball and your whole routine each time.',
    steps: repeatSteps(createPuttSteps([3, 15, 6, 20, 4, 10]), 5),
    scoring: HOLED_SCORING,
  },
  {
    id: 'tap_in_hunt',
    name: 'Tap-in Hunt',
    skill: 'Lag putts',
    type: 'putting',
    instructions:
      'Roll each putt to leave a tap-in. Look at the hole while you rehearse, and take a new line each time round.',
    steps: repeatSteps(createPuttSteps([20, 40, 30, 50]), 3),
    scoring: PACE_SCORING,
  },
  {
    id: 'off_the_fringe',
    name: 'Off the Fringe',
    skill: 'Chipping',
    type: 'chipping',
    instructions:
      'Chip to a near, a middle and a far hole, with less loft as the green gets longer. Close is within one club length.',
    steps: repeatSteps(
      [
        ...createTargetSteps('SW', [10]),
        ...createTargetSteps('PW', [15]),
        ...createTargetSteps('8-iron', [20]),
      ],
      4,
    ),
    scoring: PROXIMITY_SCORING,
  },
  {
    id: 'three_flags',
    name: 'Three Flags',
    skill: 'Pitching',
    type: 'pitching',
    instructions:
      'Pitch to three flags in turn, changing only the length of your swing. Close is within three club lengths.',
    steps: repeatSteps(createTargetSteps('SW', [25, 35, 45]), 4),
    scoring: PROXIMITY_SCORING,
  },
  {
    id: 'splash_and_stop',
    name: 'Splash and Stop',
    skill: 'Bunker play',
    type: 'bunker',
    instructions:
      'Drop each ball in the sand and play it as it lies, to a near flag and then a far one. Close is within two club lengths.',
    steps: repeatSteps(createTargetSteps('SW', [10, 20]), 5),
    scoring: PROXIMITY_SCORING,
  },
  {
    id: 'hit_the_number',
    name: 'Hit the Number',
    skill: 'Wedge distance',
    type: 'wedges',
    instructions:
      'Fly each ball the distance shown with a half or three-quarter swing, then enter how far it really carried.',
    steps: repeatSteps(
      [
        { clubName: 'GW', swing: 'half', targetYd: 45 },
        { clubName: 'GW', swing: 'three_quarter', targetYd: 70 },
        { clubName: 'GW', swing: 'half', targetYd: 55 },
        { clubName: 'GW', swing: 'three_quarter', targetYd: 80 },
      ],
      3,
    ),
    scoring: CARRY_SCORING,
  },
  {
    id: 'up_the_bag',
    name: 'Up the Bag',
    skill: 'Iron strike',
    type: 'full_swing',
    instructions:
      'Work from your short irons to your long ones at one tempo. Judge only the contact, not where the ball goes.',
    steps: repeatSteps(createClubSteps(['9-iron', '8-iron', '7-iron', '6-iron', '5-iron']), 3),
    scoring: STRIKE_SCORING,
  },
  {
    id: 'eighteen_greens',
    name: 'Eighteen Greens',
    skill: 'Iron approaches',
    type: 'full_swing',
    instructions:
      'For each club, picture a green about 25 paces across at its usual distance. You get one ball at each.',
    steps: repeatSteps(
      createClubSteps(['8-iron', '6-iron', 'PW', '7-iron', '5-iron', '9-iron']),
      3,
    ),
    scoring: GREEN_SCORING,
  },
  {
    id: 'fourteen_fairways',
    name: 'Fourteen Fairways',
    skill: 'Driver',
    type: 'full_swing',
    instructions:
      'Choose two markers about 30 paces apart as your fairway. Step away and start your routine afresh for every drive.',
    steps: repeatSteps(createClubSteps(['Driver']), 14),
    scoring: FAIRWAY_SCORING,
  },
];
