// Who gets through a route in the access matrix. `stranger` is another company's
// admin: they pass only where a route names none of this company's records.
export const ADMIN = ['admin'];
export const IN_HOUSE = [...ADMIN, 'staff'];
export const MEMBERS = [...IN_HOUSE, 'partner'];
const COMPANY = [...MEMBERS, 'otherPartner'];
export const ANY_ADMIN = [...ADMIN, 'stranger'];
export const ANY_IN_HOUSE = [...IN_HOUSE, 'stranger'];
export const SIGNED_IN = [...COMPANY, 'stranger'];
export const ANYONE = [...SIGNED_IN, 'nobody'];
