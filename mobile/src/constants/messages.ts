export const MESSAGES = {
  offline: "You're offline",
  unreachable: "Can't connect, try again",
  neverArrived: 'That did not reach us, so nothing changed. Try again.',
  unexpected: 'Something went wrong. Try again.',
} as const;
