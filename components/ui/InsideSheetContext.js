import { createContext } from 'react';

/** True inside a `Sheet`, where a text field must use the sheet's own input to stay above the keyboard. */
export const InsideSheetContext = createContext(false);
