/** A closed page runs nothing. */
export const backgroundTask = { define() {}, start() {}, stop() {} };
