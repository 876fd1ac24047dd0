import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAccount } from '../../hooks/account.js';
import { useOwnMemberships } from '../../hooks/ownMemberships.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

function getInitialTabName(account) {
  if (account.role === 'staff') {
    return account.isVerifier ? 'Profile' : 'Organisation';
  }
  return account.role === 'practice_holder' ? 'MyShifts' : 'Search';
}

export function HomeTabs({ routes }) {
  const account = useAccount();
  // Listens on every tab, so that a lost membership evicts its cached queries at once.
  useOwnMemberships();

  return (
    <Tabs.Navigator
      initialRouteName={getInitialTabName(account)}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {routes.map(({ name, component, tab }) => (
        <Tabs.Screen key={name} name={name} component={component} options={tab} />
      ))}
    </Tabs.Navigator>
  );
}
