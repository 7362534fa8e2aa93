import { formatMoney, parseAmount } from '@school-wallet/contract';
import { useId, useLayoutEffect, useRef } from 'react';
import { displayOf, isMasked, promptFor } from './display';
import { Keypad } from './Keypad';
import { FIELDS, type Entry } from './machine/entry';
import type { TillState } from './machine/till';
import type { Dispatch } from './runner';

/** The keypad has no letters, so a serial or a reference brings up the phone's own keyboard. */
const INPUTS = {
  amount: { label: 'Amount (GHS)', inputMode: 'none' },
  serial: { label: 'Band serial', inputMode: 'text' },
  pin: { label: 'Band PIN', inputMode: 'none' },
  reference: { label: 'Reference', inputMode: 'text' },
} as const;

function confirmLabel({ kind, field, amount }: Entry): string {
  if (field !== FIELDS[kind].at(-1)) return 'Next';
  const verb = kind === 'refund' ? 'Refund' : 'Charge';
  const parsed = parseAmount(amount);
  return parsed.ok ? `${verb} ${formatMoney(parsed.minor)}` : verb;
}

export function Counter({ state, dispatch }: { state: TillState; dispatch: Dispatch }) {
  const { entry } = state;
  const { tone, caption, headline, detail } = displayOf(state);
  const panel = useRef<HTMLDivElement>(null);
  const current = useRef<HTMLInputElement>(null);
  const promptId = useId();
  useLayoutEffect(() => current.current?.focus({ preventScroll: true }), [entry]);
  // A sale or refund may begin while the page is scrolled down to the list, and its amount must be in sight.
  useLayoutEffect(() => {
    panel.current?.scrollIntoView({ block: 'nearest' });
  }, [state.line, entry.field, entry.reference]);
  const [verdict, amount] = headline.split(/(?=GHS)/);
  return (
    <div className="counter">
      <div ref={panel} role="status" className={`result ${tone}`}>
        {caption && <small>{caption}</small>}
        <strong>
          {verdict}
          <span>{amount}</span>
        </strong>
        <p>{detail}</p>
      </div>
      <div className="entry">
        {FIELDS[entry.kind].map((field) => (
          <label key={field} className={field}>
            {INPUTS[field].label}
            <input
              value={entry[field]}
              className={isMasked(entry, field) ? 'masked' : undefined}
              inputMode={INPUTS[field].inputMode}
              enterKeyHint="enter"
              autoComplete="off"
              autoCapitalize="characters"
              spellCheck={false}
              onChange={({ target }) => dispatch({ type: 'edit', field, text: target.value })}
              {...(field === entry.field
                ? { ref: current, 'aria-current': 'step', 'aria-describedby': promptId }
                : { onFocus: () => dispatch({ type: 'choose', field }) })}
            />
          </label>
        ))}
      </div>
      <p id={promptId} className="prompt">
        {entry.problem ? <span role="alert">{entry.problem}</span> : promptFor(entry)}
      </p>
      <Keypad
        cancel={entry.kind === 'refund' ? 'Cancel' : 'Clear'}
        confirm={confirmLabel(entry)}
        onPress={(key) => dispatch({ type: 'keypad', key })}
      />
    </div>
  );
}
