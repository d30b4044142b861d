/** Polls `core` and returns the events called `name`. */
export const pollEventsNamed = (core, name) =>
  core.pollEvents().filter(event => event.name === name);
