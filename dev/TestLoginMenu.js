import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { showErrorToast } from '../components/ui/index.js';
import { signInUser, watchSignedInUserId } from '../lib/api/session.js';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

function MenuButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** One-tap sign-in for the seeded accounts, floating above the app while signed out. */
export function TestLoginMenu({ firebase }) {
  const [userId, setUserId] = useState(undefined);
  const [isExpanded, setIsExpanded] = useState(false);
  useEffect(() => watchSignedInUserId(firebase, setUserId), [firebase]);

  function signInAs(login) {
    signInUser(firebase, { email: getTestEmail(login.userId), password: TEST_PASSWORD }).catch(showErrorToast);
  }

  if (userId !== null) {
    return null;
  }
  return (
    <View style={styles.menu}>
      {(isExpanded ? TEST_LOGINS : TEST_LOGINS.slice(0, 2)).map((login) => (
        <MenuButton
          key={login.userId}
          label={`${login.userId} · ${login.description}`}
          onPress={() => signInAs(login)}
        />
      ))}
      <MenuButton
        label={isExpanded ? 'Fewer test logins' : 'More test logins'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 56, right: 12, borderRadius: 12, backgroundColor: '#0B1330' },
  button: { minHeight: 32, justifyContent: 'center', paddingHorizontal: 12 },
  label: { color: '#FFD60A', fontSize: 12, fontWeight: '600' },
});
