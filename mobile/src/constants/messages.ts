export const MESSAGES = {
  offline: "You're offline",
  unreachable: "Can't connect, try again",
  unexpected: 'Something went wrong. Try again.',
} as const;
