/** Wording of the inbox and notifications. */
export const inbox = { channelName: 'Trip updates' };
