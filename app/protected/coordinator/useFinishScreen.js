import { useNavigation } from '@react-navigation/native';

import { showSuccessToast } from '../../../components/ui/index.js';

/** Returns `finishScreen(toastTitle)`, which confirms the screen's action and returns to the previous screen. */
export function useFinishScreen() {
  const navigation = useNavigation();
  return function finishScreen(toastTitle) {
    showSuccessToast(toastTitle);
    // The user may have opened another screen while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
