import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ReasonError } from '../../functions/domain/errors.js';

/** Hands `url` to the app that the phone has for it. Rejects with `NO_APP_AVAILABLE` if there is none. */
export async function openExternalUrl(url) {
  try {
    await openURL(url);
  } catch (error) {
    throw new ReasonError('NO_APP_AVAILABLE', `openURL failed: ${error.message}`);
  }
}

export function openMapsApp({ address, placeName }) {
  const searchText = encodeURIComponent(`${address}, ${placeName}`);
  return openExternalUrl(Platform.OS === 'ios' ? `maps://?q=${searchText}` : `geo:0,0?q=${searchText}`);
}

export function openPhoneApp(phone) {
  return openExternalUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
