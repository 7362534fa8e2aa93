/** Something the operator must put right. It is printed as a sentence, without a stack trace. */
export class StartupError extends Error {}
