/** Wording for what waits in the outbox. */
export const delivery = { conflict: 'The station or another device changed this trip too.' };
