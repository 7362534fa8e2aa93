import { fields, passwordFormProblem } from '@school-wallet/contract';

/** As much of the password rule as a form can check before it sends. */
export const typedNewPassword = (accountId?: string) =>
  fields.newPassword.superRefine((password, context) => {
    const problem = passwordFormProblem(password, accountId);
    if (problem) context.addIssue(problem);
  });
