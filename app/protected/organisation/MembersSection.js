import { useNavigation } from '@react-navigation/native';

import { MemberContactButtons } from '../../../components/MemberContactButtons.js';
import { MemberList } from '../../../components/MemberList.js';

export function MembersSection({ organisation, membership }) {
  const navigation = useNavigation();
  return (
    <MemberList
      orgId={organisation.id}
      onPress={(member) => navigation.navigate('Colleague', { userId: member.id })}
      renderAction={(member) => member.id !== membership.userId && <MemberContactButtons member={member} />}
    />
  );
}
