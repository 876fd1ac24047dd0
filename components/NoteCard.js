import { Card, Text } from './ui/index.js';

/** Free text that someone wrote, under `label`. Renders nothing without `text`. */
export function NoteCard({ label, text }) {
  if (!text) {
    return null;
  }
  return (
    <Card gap="xs">
      <Text variant="overline">{label}</Text>
      <Text variant="lead" selectable>
        {text}
      </Text>
    </Card>
  );
}
