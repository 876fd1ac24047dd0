import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionBar, Button, Column } from '../../components/ui/index.js';

/** The main button in `children`, above the other way into the app. That one gives way to the keyboard. */
export function AuthActions({ error, alternativeLabel, onAlternativePress, children }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <ActionBar error={error}>
      <Column gap="sm" fills>
        {children}
        {!isKeyboardVisible && <Button variant="secondary" label={alternativeLabel} onPress={onAlternativePress} />}
      </Column>
    </ActionBar>
  );
}
