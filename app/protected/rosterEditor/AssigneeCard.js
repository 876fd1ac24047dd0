import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, InlineAlert, ListRow, Text } from '../../../components/ui/index.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AssigneeSheet } from './AssigneeSheet.js';
import { formatMemberHours } from './formatMemberHours.js';

/** Chooses the `member` whom taps assign, and shows their hours. `busyQuery` checks their work elsewhere. */
export function AssigneeCard({ orgId, week, entries, member, busyQuery, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const rowProps = member
    ? {
        leading: <Avatar name={member.name} />,
        title: t('rosterAssignment.title', { name: member.name }),
        detail: formatMemberHours(t, { member, entries, week }),
        trailing: (
          <Text variant="strong" color="brand">
            {t('rosterAssignment.switch')}
          </Text>
        ),
      }
    : { icon: 'user-plus', tone: 'brand', title: t('rosterAssignment.start'), detail: t('rosterAssignment.startHint') };
  const retryButton = <Button variant="link" label={t('common.retry')} onPress={busyQuery.refetch} />;

  return (
    <>
      <Card isSelected={member !== null} style={styles.card}>
        <ListRow
          {...rowProps}
          onPress={() => openSheet(AssigneeSheet, { orgId, week, onPick: onChange })}
          requiresNetwork
        />
      </Card>
      {busyQuery.error && (
        <InlineAlert tone="warning" message={t('rosterAssignment.checkFailed')} action={retryButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
