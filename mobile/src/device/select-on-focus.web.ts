import type { TextInputProps } from 'react-native';

/** The web's `selectTextOnFocus` selects on a timer, which can catch a quick first digit for the second to replace. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => {
    if (target instanceof HTMLInputElement) target.select();
  },
};
