import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useReviewCounts } from '../../../hooks/consoleCounts.js';
import { FIXED_CELL_FONT_SCALE } from '../../../lib/design/dimensions.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { OrganisationMenuSheet } from './OrganisationMenuSheet.js';

function ConsoleButton({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalCount: count = 0 } = useReviewCounts(orgId);
  const label = t('hub.console');

  return (
    <Button
      variant="tinted"
      label={label}
      accessibilityLabel={count > 0 ? t('common.labelWithCount', { label, count }) : label}
      badgeCount={count}
      onPress={() => navigation.navigate('Console', { orgId })}
      isPill
    />
  );
}

/** The organisation's name opens the menu to switch, leave or apply elsewhere. */
export function HubHeader({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();

  function openMenu() {
    openSheet(OrganisationMenuSheet, {
      selectedOrgId: membership.orgId,
      onSelect: (orgId) => navigation.setParams({ orgId }),
    });
  }

  return (
    <Row>
      <Touchable aria-label={t('hub.menuLabel', { name: membership.orgName })} onPress={openMenu} style={styles.titles}>
        <Row gap="xs">
          <Text variant="overline" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {t('tabs.Organisation')}
          </Text>
          <Icon name="chevron-down" size={16} color="brand" />
        </Row>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {membership.orgName}
        </Text>
      </Touchable>
      {membership.role === 'coordinator' && <ConsoleButton orgId={membership.orgId} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
