import { useNavigation, useRoute } from '@react-navigation/native';

import { showSuccessToast } from '../../../components/ui/index.js';

/**
 * Returns `finishScreen(toastTitle)`, which confirms the screen's action and returns to the previous screen.
 * With `nextParams`, those of the next item in a review queue, it opens that item instead.
 */
export function useFinishScreen(nextParams) {
  const navigation = useNavigation();
  const route = useRoute();
  return function finishScreen(toastTitle) {
    showSuccessToast(toastTitle);
    // The user may have opened another screen while the request was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextParams) {
      navigation.replace(route.name, nextParams);
    } else {
      navigation.goBack();
    }
  };
}
