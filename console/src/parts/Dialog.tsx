import { useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { queryClient } from '../api/queries';
import { Form, type FormProps, type Typed } from './Form';

interface DialogProps {
  title: string;
  /** Without it, Escape does not dismiss the dialog: it holds something that is shown only once. */
  onDismiss?(): void;
  /** Escape still calls `onDismiss`, but the dialog stays up. */
  held?: boolean;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, held = !onDismiss, children }: DialogProps) {
  const element = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    // Closing it before it leaves the page returns the focus to where it was.
    return () => dialog?.close();
  }, []);
  return (
    <dialog
      ref={element}
      aria-labelledby={titleId}
      onClose={() => {
        if (held) element.current?.showModal();
        onDismiss?.();
      }}
    >
      <article>
        <h2 id={titleId}>{title}</h2>
        {children}
      </article>
    </dialog>
  );
}

interface ActionProps extends Pick<FormProps, 'onSubmit' | 'danger' | 'children'> {
  label: string;
  title?: string;
  submit?: string;
  /** The button that leaves things as they are. */
  dismiss?: string;
  look?: 'main' | 'plain' | 'row';
}

const LOOKS = { main: undefined, plain: 'outline', row: 'outline small' };

/** A button that opens a form, or a question, in a dialog. Once sent, it stays until there is an outcome to show. */
export function Action({
  label,
  title = label,
  submit = label,
  dismiss = 'Cancel',
  look = 'plain',
  onSubmit,
  ...form
}: ActionProps) {
  const [stage, setStage] = useState<'closed' | 'open' | 'sent' | 'too_late'>('closed');
  const isSent = stage === 'sent' || stage === 'too_late';
  const leave = () => setStage(isSent ? 'too_late' : 'closed');
  function open() {
    setStage('open');
    // Its warnings must be true now, and a colleague may have changed things since the page was drawn.
    if (form.danger) void queryClient.invalidateQueries();
  }
  async function send(typed: Typed) {
    setStage('sent');
    try {
      await onSubmit(typed);
      setStage('closed');
    } catch (error) {
      setStage('open');
      throw error;
    }
  }
  return (
    <>
      <button type="button" className={LOOKS[look]} onClick={open}>
        {label}
      </button>
      {stage !== 'closed' && (
        <Dialog title={title} onDismiss={leave} held={isSent}>
          {stage === 'too_late' && (
            <p role="alert" className="notice warning">
              This is already sent, and cannot be stopped. Waiting for the outcome…
            </p>
          )}
          <Form
            {...form}
            submit={submit}
            onSubmit={send}
            beside={
              <button type="button" className="outline" onClick={leave}>
                {dismiss}
              </button>
            }
          />
        </Dialog>
      )}
    </>
  );
}
