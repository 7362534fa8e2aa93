const CHARACTERS = [...'123456789.0'];

interface KeypadProps {
  cancel: string;
  confirm: string;
  /** Keys are named as a keyboard names them. */
  onPress(key: string): void;
}

export function Keypad({ cancel, confirm, onPress }: KeypadProps) {
  return (
    // A tapped key must not take the focus, or a PIN pad's Enter would press it again.
    <div className="keypad" onMouseDown={(event) => event.preventDefault()}>
      {CHARACTERS.map((key) => (
        <button key={key} className="key" tabIndex={-1} onClick={() => onPress(key)}>
          {key}
        </button>
      ))}
      <button className="key" tabIndex={-1} aria-label="Delete" onClick={() => onPress('Backspace')}>
        ←
      </button>
      <button className="outline" onClick={() => onPress('Escape')}>
        {cancel}
      </button>
      <button className="confirm" onClick={() => onPress('Enter')}>
        {confirm}
      </button>
    </div>
  );
}
