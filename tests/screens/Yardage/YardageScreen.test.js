import { screen } from '@testing-library/react-native';
import { fillFields, launchWithJournal, openTab, pressButton } from '../../support/appDriver';
import { repeatItem } from '../../support/builders';
import { getDefaultClubId, selectColumn } from '../../support/testJournal';

const SEVEN_IRON_SESSION = {
  balls: [
    { strike: 'pure', carryYd: 150 },
    { strike: 'solid', carryYd: 152 },
    { strike: 'solid', carryYd: 148 },
    { strike: 'poor', miss: 'topped', carryYd: 40 },
  ].map((shot) => ({ ...shot, clubId: getDefaultClubId('7-iron') })),
};

const openYardage = async (journal) => {
  const services = await launchWithJournal(journal);
  await openTab('Yardage');
  return services;
};

test('the table shows the range average and its shot count', async () => {
  await openYardage({ sessions: [SEVEN_IRON_SESSION] });
  expect(screen.getByLabelText('7-iron, Carry —, Total —, Range 122.5, Shots 4')).toBeVisible();
});

test('150, 152, 148 and a topped 40 show a mean of 122.5 and a well-struck 150', async () => {
  await openYardage({ sessions: [SEVEN_IRON_SESSION] });
  await pressButton(/^7-iron/);
  expect(screen.getByText('122.5 yd')).toBeVisible();
  expect(screen.getByText('150 yd')).toBeVisible();
});

test('one tap adopts a figure as the carry', async () => {
  await openYardage({ sessions: [SEVEN_IRON_SESSION] });
  await pressButton(/^7-iron/, 'Use well-struck median as carry', 'Back');
  expect(screen.getByLabelText(/^7-iron, Carry 150/)).toBeVisible();
});

test('adopting a carry beyond the total asks for a new total', async () => {
  await openYardage({
    sessions: [SEVEN_IRON_SESSION],
    clubs: { '7-iron': { carryYd: 130, totalYd: 140 } },
  });
  await pressButton(/^7-iron/, 'Use well-struck median as carry');
  expect(screen.getByLabelText('Carry (yd)')).toHaveDisplayValue('150');
});

test('wedges get a full, ¾ and ½ table', async () => {
  const shots = [
    ...repeatItem({ carryYd: 90 }, 3),
    { swing: 'three_quarter', carryYd: 70 },
    { swing: 'half', carryYd: 50 },
  ];
  await openYardage({
    sessions: [
      { type: 'wedges', balls: shots.map((shot) => ({ ...shot, clubId: getDefaultClubId('SW') })) },
    ],
  });
  expect(screen.getByLabelText('SW, Full 90, ¾ 70, ½ 50')).toBeVisible();
});

test('a deleted session leaves the range average with no manual refresh', async () => {
  await openYardage({ sessions: [SEVEN_IRON_SESSION] });
  await openTab('Home');
  await pressButton(/^Full swing/, 'Delete session', 'Delete');
  await openTab('Yardage');
  expect(screen.getByLabelText(/^7-iron.*Range —, Shots 0/)).toBeVisible();
});

test('a total below the carry gets a message', async () => {
  await openYardage();
  await pressButton('Edit distances');
  await fillFields({ 'Driver carry': '230', 'Driver total': '220' });
  await pressButton('Save');
  expect(screen.getByText('The total can’t be below the carry.')).toBeVisible();
});

test('137 m typed reads 137 m', async () => {
  await openYardage({ settings: { distanceUnit: 'm' } });
  await pressButton('Edit distances');
  await fillFields({ '7-iron carry': '137' });
  await pressButton('Save');
  expect(screen.getByLabelText(/^7-iron, Carry 137,/)).toBeVisible();
});

test('saving an untouched metric form changes no stored value', async () => {
  const { connection } = await openYardage({
    clubs: { '7-iron': { carryYd: 150 } },
    settings: { distanceUnit: 'm' },
  });
  await pressButton('Edit distances', 'Save');
  expect(selectColumn(connection, "SELECT carryYd FROM clubs WHERE name = '7-iron'")).toEqual([
    150,
  ]);
});
