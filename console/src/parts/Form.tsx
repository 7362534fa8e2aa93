import { parseAmount } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { createContext, use, useId, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { Failure } from '../api/client';
import { Problem } from './Loaded';

const isAsShown = (input: HTMLInputElement) =>
  input.type === 'checkbox' ? input.checked === input.defaultChecked : input.value === input.defaultValue;

/** What was typed, by field name. Fields are named as the API names them, so its errors land beside them. */
export class Typed {
  private readonly data: FormData;
  private readonly unchanged: string[];

  constructor(form: HTMLFormElement) {
    this.data = new FormData(form);
    this.unchanged = [...form.querySelectorAll('input')].filter(isAsShown).map(({ name }) => name);
  }

  /**
   * Leaves out each value whose input still holds its default, so that a save cannot undo a colleague's. The
   * defaults must stay as they are while someone types.
   */
  onlyChanged<Values extends object>(values: Values): Partial<Values> {
    const changed = Object.entries(values).filter(([name]) => !this.unchanged.includes(name));
    return Object.fromEntries(changed) as Partial<Values>;
  }

  text<Text extends string = string>(name: string): Text {
    return String(this.data.get(name) ?? '') as Text;
  }

  all(): string[][] {
    return [...this.data.keys()].map((name) => [name, this.text(name)]);
  }

  optional(name: string): string | null {
    return this.text(name).trim() || null;
  }

  checked(name: string): boolean {
    return this.data.has(name);
  }

  amount(name: string): number {
    const amount = parseAmount(this.text(name));
    if (!amount.ok) throw new Failure(amount.message, 400, name);
    return amount.minor;
  }
}

const FieldFailure = createContext<Failure | undefined>(undefined);

export interface FormProps {
  submit: string;
  onSubmit(typed: Typed): unknown;
  /** Shown after a success, until something is typed again. */
  done?: string;
  /** Fields and button side by side, for a search or a filter. */
  inline?: boolean;
  danger?: boolean;
  small?: boolean;
  /** Puts each field back to its default. */
  clearOnSuccess?: boolean;
  /** Drawn beside the submit button. */
  beside?: ReactNode;
  children?: ReactNode;
}

export function Form({
  submit,
  onSubmit,
  done,
  inline,
  danger,
  small,
  clearOnSuccess,
  beside,
  children,
}: FormProps) {
  const element = useRef<HTMLFormElement>(null);
  const [fieldFailure, setFieldFailure] = useState<Failure>();
  const sending = useMutation({
    mutationFn: async (typed: Typed) => onSubmit(typed),
    onMutate: () => setFieldFailure(undefined),
    onSuccess: () => clearOnSuccess && element.current?.reset(),
    onError(error) {
      if (!(error instanceof Failure) || !error.field) return;
      const field = element.current?.elements.namedItem(error.field);
      if (!(field instanceof HTMLElement)) return;
      setFieldFailure(error);
      field.focus();
      if (field instanceof HTMLInputElement) field.select();
    },
  });
  return (
    <form
      ref={element}
      className={inline ? 'inline' : undefined}
      onInput={() => sending.isSuccess && sending.reset()}
      onSubmit={(event) => {
        event.preventDefault();
        if (!sending.isPending) sending.mutate(new Typed(event.currentTarget));
      }}
    >
      <FieldFailure value={fieldFailure}>{children}</FieldFailure>
      {!fieldFailure && <Problem error={sending.error} />}
      <div className="actions">
        <button
          className={(danger && 'danger') || (small && 'outline small') || undefined}
          aria-busy={sending.isPending}
        >
          {submit}
        </button>
        {beside}
        {done && <span role="status">{sending.isSuccess && done}</span>}
      </div>
    </form>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

function useField({ name, label, hint }: FieldProps) {
  const id = useId();
  const failure = use(FieldFailure);
  const problem = failure?.field === name ? failure.message : undefined;
  const note = problem ?? hint;
  return {
    control: {
      id,
      name,
      'aria-invalid': problem ? true : undefined,
      'aria-describedby': note && `${id}-note`,
    },
    labelled: (control: ReactNode) => (
      <div className="field">
        <label htmlFor={id}>{label}</label>
        {control}
        {note && (
          <small id={`${id}-note`} role={problem && 'alert'}>
            {note}
          </small>
        )}
      </div>
    ),
  };
}

export function Field({ name, label, hint, ...input }: FieldProps & ComponentProps<'input'>) {
  const { control, labelled } = useField({ name, label, hint });
  return labelled(<input required autoComplete="off" {...input} {...control} />);
}

export function AmountField(props: FieldProps & ComponentProps<'input'>) {
  return <Field inputMode="decimal" {...props} label={`${props.label} (GHS)`} />;
}

export function LongField({ name, label, hint, ...textarea }: FieldProps & ComponentProps<'textarea'>) {
  const { control, labelled } = useField({ name, label, hint });
  return labelled(<textarea required rows={4} {...textarea} {...control} />);
}

type ChoiceProps = FieldProps & ComponentProps<'select'> & { options: Record<string, string> };

export function Choice({ name, label, hint, options, ...select }: ChoiceProps) {
  const { control, labelled } = useField({ name, label, hint });
  return labelled(
    <select {...select} {...control}>
      {Object.entries(options).map(([value, text]) => (
        <option key={value} value={value}>
          {text}
        </option>
      ))}
    </select>,
  );
}

export function Tick({ label, ...input }: { label: string } & ComponentProps<'input'>) {
  return (
    <label className="field">
      <input type="checkbox" {...input} />
      {label}
    </label>
  );
}
