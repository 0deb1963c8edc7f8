import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAwareScrollView} from '../services/device/keyboard';
import {pageStyles} from './Page';

// Leaves room for the error and the button under the field.
const CLEAR_OF_KEYBOARD = 120;

export function FormScroll({children}: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEAR_OF_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}
