export const commands = {};

export const events = {};
