import { Icon, Row, Text } from './ui/index.js';

/** One quiet line with a lock, about who can see something. */
export function PrivacyNote({ text, justify }) {
  return (
    <Row justify={justify}>
      <Icon name="lock" size={15} color="secondaryText" />
      <Text variant="detail">{text}</Text>
    </Row>
  );
}
