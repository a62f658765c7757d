export const UNITS = { YARDS: 'yd', FEET: 'ft', METRES: 'm' };

export const UNIT_NAMES = { yd: 'yards', ft: 'feet', m: 'metres' };

export const METRES_PER_YARD = 0.9144;
export const METRES_PER_FOOT = 0.3048;
