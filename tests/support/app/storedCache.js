import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns those of `texts` that occur anywhere in the phone's storage. */
async function listStoredTexts(texts) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return texts.filter((text) => entries.some(([, value]) => value?.includes(text)));
}

export function waitUntilStored(...texts) {
  return waitFor(async () => expect(await listStoredTexts(texts)).toEqual(texts));
}

export function waitUntilErased(...texts) {
  return waitFor(async () => expect(await listStoredTexts(texts)).toEqual([]));
}
