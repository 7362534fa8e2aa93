import { isEndOfScan } from './machine/till';
import type { Runner } from './runner';

const NAMED_KEYS = ['Enter', 'Tab', 'Backspace', 'Escape'];

/**
 * Gives the machine every key on the page, since readers and PIN pads do not care where the focus is. The browser
 * keeps its shortcuts, and what a person needs to reach and press a button. Returns the function that lets go.
 */
export function takeKeyboard({ getState, dispatch }: Runner): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    // The event's own time, because a busy page hears a burst late. Autofill sends events with no key.
    const { key = '', target, timeStamp: at } = event;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (key.length !== 1 && !NAMED_KEYS.includes(key)) return;

    const state = getState();
    const isReaders = isEndOfScan(state, at);
    const pressesButton = target instanceof HTMLButtonElement && (key === 'Enter' || key === ' ');
    if (pressesButton && !state.line && !isReaders && !event.repeat) return;
    if (key === 'Tab' ? isReaders : key !== 'Escape') event.preventDefault();
    // A key held down would turn 5 into 555, or confirm the refund that it has just opened.
    if (event.repeat && key !== 'Backspace') return;

    const isOverSelection =
      target instanceof HTMLInputElement && target.selectionStart !== target.selectionEnd;
    if (isOverSelection && (key.length === 1 || key === 'Backspace'))
      dispatch({ type: 'choose', field: state.entry.field }, at);
    dispatch({ type: 'key', key }, at);
  }
  addEventListener('keydown', onKeyDown, { capture: true });
  return () => removeEventListener('keydown', onKeyDown, { capture: true });
}
