import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const SheetContext = createContext(null);

/** Renders a stack of sheets above its children. Only the top layer is visible to screen readers. */
export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);

  const actions = useMemo(() => {
    function openSheet(Component, props = {}) {
      const onClose = () => setSheets((current) => current.filter((sheet) => sheet.onClose !== onClose));
      Keyboard.dismiss();
      setSheets((current) => {
        const topSheet = current.at(-1);
        const isRepeatedTap = topSheet?.Component === Component;
        return isRepeatedTap ? current : [...current, { Component, props, onClose, key: (topSheet?.key ?? 0) + 1 }];
      });
    }
    return { openSheet, closeAllSheets: () => setSheets([]) };
  }, []);

  return (
    <SheetContext value={actions}>
      <View style={StyleSheet.absoluteFill} aria-hidden={sheets.length > 0} collapsable={false}>
        {children}
      </View>
      {sheets.map(({ Component, props, onClose, key }, index) => (
        <View key={key} style={StyleSheet.absoluteFill} aria-hidden={index < sheets.length - 1} collapsable={false}>
          <Component {...props} onClose={onClose} />
        </View>
      ))}
    </SheetContext>
  );
}

/**
 * `openSheet(Component, props)` mounts `Component` with `props` and `onClose`. It outlives the component that
 * opened it and its props are fixed, so it owns its form state and reads live data through hooks.
 */
export function useSheets() {
  return useContext(SheetContext);
}
