import { Avatar, Column, Row, Text } from './ui/index.js';

/** The first line of a card about a person. `children` end the line. */
export function PersonHeading({ name, detail, children }) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column fills>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      {children}
    </Row>
  );
}
