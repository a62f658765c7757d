/**
 * The Billing interface.
 *
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {'none' | 'purchase' | 'legacy' | 'family'} source
 * @property {'cancelled' | 'pending' | 'revoked'} [reason] Why it is inactive, if the store says.
 *
 * @typedef {object} Billing Each promise rejects when the store is unreachable or refuses.
 * @property {() => Promise<Entitlement>} getEntitlement Reads purchases without user interaction.
 * @property {() => Promise<Entitlement>} buy Starts the store's purchase flow.
 * @property {() => Promise<Entitlement>} restore Syncs with the store; may ask for a sign-in.
 * @property {() => Promise<string>} getPrice The localized price.
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} subscribe
 *   Reports purchases that arrive outside `buy`. Returns the unsubscribe function.
 */

export const NO_ENTITLEMENT = { active: false, source: 'none' };
export const CANCELLED_ENTITLEMENT = { ...NO_ENTITLEMENT, reason: 'cancelled' };
export const PENDING_ENTITLEMENT = { ...NO_ENTITLEMENT, reason: 'pending' };
export const REVOKED_ENTITLEMENT = { ...NO_ENTITLEMENT, reason: 'revoked' };

/** The `code` of a rejection caused by purchase restrictions on the device. */
export const RESTRICTED_ERROR_CODE = 'iap-not-available';
