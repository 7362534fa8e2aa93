import { useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Form, type FormProps } from './Form';

interface DialogProps {
  title: string;
  /** Without it, Escape does not dismiss the dialog: it holds something that is shown only once. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, children }: DialogProps) {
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
      onClose={onDismiss ?? (() => element.current?.showModal())}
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
  look?: 'main' | 'plain' | 'row';
}

const LOOKS = { main: undefined, plain: 'outline', row: 'outline small' };

/** A button that opens a form, or a question, in a dialog. */
export function Action({
  label,
  title = label,
  submit = label,
  look = 'plain',
  onSubmit,
  ...form
}: ActionProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <button type="button" className={LOOKS[look]} onClick={() => setOpen(true)}>
        {label}
      </button>
      {open && (
        <Dialog title={title} onDismiss={close}>
          <Form
            {...form}
            submit={submit}
            onSubmit={async (typed) => {
              await onSubmit(typed);
              close();
            }}
            beside={
              <button type="button" className="outline" onClick={close}>
                Cancel
              </button>
            }
          />
        </Dialog>
      )}
    </>
  );
}
