import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

export { Fragment as LayerHost } from 'react';

/** In a browser a Modal is part of the page, and it also keeps the keyboard's focus inside itself. */
export function Layer({ label, hidden, onDismiss, children }: LayerProps) {
  return (
    <Modal transparent visible={!hidden} aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
