import { UNITS } from './units.constants';

export const DEFAULT_SETTINGS = {
  distanceUnit: UNITS.YARDS,
  puttUnit: UNITS.FEET,
  reminderEnabled: false,
  reminderWeekday: 3,
  reminderHour: 18,
  reminderMinute: 0,
  lastBackupAt: null,
};

/** The earliest day an entry can have. It is a Monday. */
export const EARLIEST_DAY = '1900-01-01';

export const DEFAULT_WEEKLY_TARGET = { startsOn: EARLIEST_DAY, targetMin: 120 };

export const DEFAULT_BAG = [
  { name: 'Driver', kind: 'driver' },
  { name: '3-wood', kind: 'wood' },
  { name: '5-wood', kind: 'wood' },
  { name: '4-hybrid', kind: 'hybrid' },
  { name: '5-iron', kind: 'iron' },
  { name: '6-iron', kind: 'iron' },
  { name: '7-iron', kind: 'iron' },
  { name: '8-iron', kind: 'iron' },
  { name: '9-iron', kind: 'iron' },
  { name: 'PW', kind: 'wedge' },
  { name: 'GW', kind: 'wedge' },
  { name: 'SW', kind: 'wedge' },
  { name: 'LW', kind: 'wedge' },
  { name: 'Putter', kind: 'putter' },
];
