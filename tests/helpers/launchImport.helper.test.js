import { readLaunchFile } from '../../src/helpers/launchImport.helper';
import { joinLines, readFixture } from '../support/importFlows';

const readCarries = (text) => readLaunchFile(text).shots.map(({ club, carry }) => [club, carry]);

describe('columns', () => {
  test('a club name is preferred to the club type wherever it is filled in', () => {
    expect(readCarries(readFixture('shots-units-row.csv'))).toEqual([
      ['7 Iron', 137.16],
      ['7 Iron', 128.016],
      ['Driving iron', 182.88],
    ]);
  });

  test.each([
    'Side Carry',
    'Carry Deviation Distance',
    'Carry Flat - Side',
    'Target Carry',
    'Avg Carry',
    'Carry Std',
    'Club (mph)',
  ])('the column "%s" is neither the club nor the carry', (label) => {
    expect(readCarries(`${label},Club,Est. Carry\n9,7i,150`)).toEqual([['7i', 150]]);
  });

  test.each([
    'Club,Carry Flat - Length',
    'club_name,carry_distance',
    'ClubType,CarryDistance',
    'Schlägerart,Carry-Distanz',
    'Tipo de palo,Dist. vuelo',
  ])('the header "%s" is recognised', (header) => {
    expect(readCarries(`${header}\n7i,150`)).toEqual([['7i', 150]]);
  });

  test.each(['', 'Club,Total\n7i,160', 'Date,Score\n2024-06-20,85'])('%j has no shots', (text) => {
    expect(readLaunchFile(text)).toEqual({ unit: null, shots: [] });
  });
});

describe('unit', () => {
  test.each([
    ['Club,Carry (yds)\n7i,150', 'yd'],
    ['Club,carry_m\n7i,150', 'm'],
    ['Club,Apex,Carry\n,[m],[Yards]\n7i,25,150', 'yd'],
    ['Club,Carry\n7i,150 m', 'm'],
    ['Club,Carry,Unit\n7i,150,yards', 'yd'],
    ['Distances in metres\nClub,Carry\n7i,150', 'm'],
    ['Club,Apex (m),Carry\n7i,25,150', null],
  ])('%j is in %s', (text, unit) => {
    expect(readLaunchFile(text)).toMatchObject({ unit, shots: [{ carry: 150 }] });
  });

  test('a block in another unit is converted to the first unit', () => {
    const { shots } = readLaunchFile('Club,Carry (m)\n7i,140\nClub,Carry (yd)\n7i,100');

    expect(shots[1].carry).toBeCloseTo(91.44);
  });
});

describe('rows', () => {
  test('each block is read by its own header, without its summaries and blank carries', () => {
    expect(readCarries(readFixture('shots-repeated-headers.csv'))).toEqual([
      ['pw', 110.5],
      ['d', 230.5],
    ]);
  });

  test('a club alone on a row names the shots below it', () => {
    expect(readCarries(readFixture('shots-club-headings.csv'))).toEqual([
      ['8 IRON', 140],
      ['8 IRON', 144],
      ['56', 85],
    ]);
  });

  test('a club above a header names the shots of that block', () => {
    const text = joinLines('9i,', ',Carry,Total', '1,130,135', 'Dr,', ',Carry,Total', '1,240,260');

    expect(readCarries(text)).toEqual([
      ['9i', 130],
      ['Dr', 240],
    ]);
  });

  test('a header can name the club and date of its block', () => {
    const text = joinLines(
      'SW,Spin,Carry,Date: 2024-06-20',
      'Units,Rpm,Yds,',
      '1,9000,80,',
      '8 IRON,Spin,Carry,Date: 2024-06-21',
      '1,7000,140,',
    );

    expect(readLaunchFile(text).shots).toMatchObject([
      { club: 'SW', carry: 80, dateText: '2024-06-20' },
      { club: '8 IRON', carry: 140, dateText: '2024-06-21' },
    ]);
  });

  test('a "Type" column can hold the club', () => {
    expect(readCarries('Carry,Type\n150,7I')).toEqual([['7I', 150]]);
  });

  test.each(['Pitch', 'Fade', '1'])(
    'the type "%s" does not replace the club of a block',
    (type) => {
      expect(readCarries(`SW\nCarry,Type\n40,${type}`)).toEqual([['SW', 40]]);
    },
  );

  test.each(['7i,Avg,149', '7i,Dev,4', '7i Average,,149', ',Deviation,4'])(
    'the summary row "%s" is not a shot',
    (row) => {
      expect(readCarries(`Club,Shot,Carry\n7i,1,150\n${row}`)).toEqual([['7i', 150]]);
    },
  );

  test('a row whose type is "Average" is not a shot', () => {
    expect(readCarries('Club,Type,Carry\n7i,Shot,150\n7i,Average,149')).toEqual([['7i', 150]]);
  });

  test('a row of formulas with an error for its club is not a shot', () => {
    expect(readCarries('Carry,Club\n150,7i\n149.5,#DIV/0!')).toEqual([['7i', 150]]);
  });

  test('a title can name the club beside the date', () => {
    expect(readCarries('7 Iron - 20/06/2024\nShot,Carry\n1,150')).toEqual([['7 Iron', 150]]);
  });

  test('a shot graded "Average" is not a summary', () => {
    expect(readCarries('Club,Carry,Contact\n7i,150,Average')).toEqual([['7i', 150]]);
  });

  test('a row shifted by an unquoted decimal comma is not misread', () => {
    expect(readCarries('Club,Ball Speed,Carry\n7i,105,3,150')).toEqual([]);
  });
});

describe('quotes', () => {
  test.each(['2" tee', '"thin', '"Pure" strike', '"', '"2" tee"', '"low,\n""thin"" hit"'])(
    'the note %j affects no shot',
    (note) => {
      const text = joinLines('Club,Note,Carry', `7i,${note},150`, '8i,,140', '9i,"high, left",130');

      expect(readCarries(text)).toEqual([
        ['7i', 150],
        ['8i', 140],
        ['9i', 130],
      ]);
    },
  );

  test('a row shifted by a comma after a stray quote is not misread', () => {
    const text = joinLines('Club,Note,Speed,Carry', '7i,"low, left,105.5,150.5', '8i,,99,140');

    expect(readCarries(text)).toEqual([['8i', 140]]);
  });
});

describe('saved forms', () => {
  const text = readFixture('shots-units-row.csv');

  test.each([
    ['semicolons and decimal commas', text.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title above semicolons', `Range, June\n\n${text.replaceAll(',', ';')}`],
    ['tabs', text.replaceAll(',', '\t')],
    ['a sep= line after a byte order mark', `\ufeffsep=,\r\n${text}`],
    ['mixed line ends', text.replace('\n', '\r\n').replace('Draw\n', 'Draw\r')],
    ['spaces around cells', text.replaceAll(',', ' , ')],
    ['a space before a quoted cell', text.replaceAll(',128.5', ', "128,5"')],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['empty rows', text.replaceAll('\n', '\n,,,\n\n')],
  ])('a file with %s gives the same carries', (_, variant) => {
    expect(readLaunchFile(variant).unit).toBe('m');
    expect(readCarries(variant)).toEqual(readCarries(text));
  });
});
