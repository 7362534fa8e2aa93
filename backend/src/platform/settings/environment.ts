import { z } from 'zod';
import { StartupError } from '../startup-error';

type Values<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

class SettingsError extends StartupError {
  constructor(readonly problems: string[]) {
    super(['These settings need putting right:', ...problems.map((problem) => `  ${problem}`)].join('\n'));
  }
}

/** Reads groups of settings and gathers every problem, so that one start names them all. No value is ever quoted. */
export class Environment {
  private readonly problems: string[] = [];
  private readonly variables: Record<string, string>;

  constructor(variables: Record<string, string | undefined>) {
    // An env file's blank line `NAME=` means "not set".
    this.variables = Object.fromEntries(
      Object.entries(variables)
        .map(([name, value = '']) => [name, String(value).trim()] as const)
        .filter(([, value]) => value !== ''),
    );
  }

  read<Shape extends z.ZodRawShape>(shape: Shape): Values<Shape> | undefined {
    const result = z.object(shape).safeParse(this.variables);
    for (const { path, message } of result.error?.issues ?? []) {
      const name = String(path[0]);
      this.problems.push(`${name} ${name in this.variables ? message : 'is missing'}`);
    }
    return result.data;
  }

  readIfAnySet<Shape extends z.ZodRawShape>(shape: Shape): Values<Shape> | undefined {
    return Object.keys(shape).some((name) => name in this.variables) ? this.read(shape) : undefined;
  }

  /** Reads the last group, and throws if it or any group before it has a problem. */
  finish<Shape extends z.ZodRawShape>(shape: Shape): Values<Shape> {
    const values = this.read(shape);
    if (!values || this.problems.length > 0) throw new SettingsError(this.problems);
    return values;
  }
}

export function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(least, error).max(most, error));
}

/** A credential travels in an HTTP header, so it must be plain ASCII. */
export const credential = z.string().regex(/^[ -~]{1,200}$/, 'must be up to 200 plain ASCII characters');

export const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
  .transform((url) => new URL(url))
  .refine((url) => url.href === url.origin + url.pathname, 'must have no user name, query or fragment')
  .transform((url) => url.href.replace(/\/+$/, ''));

export const secureUrl = httpUrl.refine(
  (url) => /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|\/|$))/.test(url),
  'must start with https, unless it is on this machine',
);
