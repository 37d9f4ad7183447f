/** A draft whose key starts with this holds a display choice, not work, so sign-out wipes it. */
export const PREFERENCE_KEY_PREFIX = "preference:";
