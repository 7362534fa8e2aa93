export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;

export interface PasswordCheck {
  label: string;
  met: boolean;
  /** What to say when it is not met. */
  problem: string;
}

/** The part of the password rule that can be checked while typing. The server also refuses common passwords. */
export function passwordChecklist(password: string): PasswordCheck[] {
  const { length } = [...password];
  const tooLong = length > PASSWORD_MAX_LENGTH;
  return [
    {
      label: tooLong
        ? `At most ${PASSWORD_MAX_LENGTH} characters`
        : `At least ${PASSWORD_MIN_LENGTH} characters`,
      met: length >= PASSWORD_MIN_LENGTH && !tooLong,
      problem: tooLong
        ? `Use at most ${PASSWORD_MAX_LENGTH} characters.`
        : `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
    },
    { label: 'A letter', met: /\p{L}/u.test(password), problem: 'Include at least one letter.' },
    { label: 'A digit', met: /\d/.test(password), problem: 'Include at least one digit.' },
  ];
}

export function passwordFormProblem(password: string, accountId = ''): string | undefined {
  const unmet = passwordChecklist(password).find((check) => !check.met);
  if (unmet) return unmet.problem;
  return password.toUpperCase() === accountId.toUpperCase()
    ? 'Your password cannot be your account ID.'
    : undefined;
}
