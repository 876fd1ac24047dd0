import { useRef } from 'react';

/** Returns `[ref, previousFieldProps]`. The return key of the field with those props focuses the field with `ref`. */
export function useNextField() {
  const ref = useRef(null);
  return [ref, { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => ref.current.focus() }];
}
