/** Returns the Firebase config for the given `EXPO_PUBLIC_` variables, or throws and names each missing one. */
export function parseFirebaseConfig(variables) {
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
