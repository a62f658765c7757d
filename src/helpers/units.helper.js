import { METRES_PER_FOOT, METRES_PER_YARD, UNITS } from '../constants/units.constants';
import { formatFieldNumber, NO_VALUE } from './format.helper';
import { roundDecimal } from './number.helper';

export const convertToYards = (value, unit) =>
  unit === UNITS.METRES ? value / METRES_PER_YARD : value;

export const convertFromYards = (yards, unit) =>
  unit === UNITS.METRES ? yards * METRES_PER_YARD : yards;

export const convertToFeet = (value, unit) =>
  unit === UNITS.METRES ? value / METRES_PER_FOOT : value;

export const convertFromFeet = (feet, unit) =>
  unit === UNITS.METRES ? feet * METRES_PER_FOOT : feet;

/** Converts nullable `yards` to `unit`, rounded to one decimal. */
export const getDisplayDistance = (yards, unit) =>
  yards === null ? null : roundDecimal(convertFromYards(yards, unit), 1);

export const formatDistance = (yards, unit) =>
  yards === null ? NO_VALUE : `${getDisplayDistance(yards, unit)} ${unit}`;

export const formatFieldDistance = (yards, unit) =>
  formatFieldNumber(getDisplayDistance(yards, unit));

export const formatPuttDistance = (feet, unit) =>
  `${roundDecimal(convertFromFeet(feet, unit), 1)} ${unit}`;
