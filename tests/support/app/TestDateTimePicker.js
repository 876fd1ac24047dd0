import { TextInput } from 'react-native';

export function TestDateTimePicker({ value, onChange }) {
  return <TextInput testID="dateTimePicker" value={value} onChangeText={onChange} />;
}
