import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SupportButton } from '../../../components/SupportButton.js';
import {
  Column,
  Icon,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
  Text,
} from '../../../components/ui/index.js';
import { SPACE } from '../../../lib/design/dimensions.js';

const TOPICS_BY_SECTION = {
  shifts: ['posting', 'partialMatch', 'undoMatch', 'alerts'],
  organisations: ['joining', 'handover', 'invoices'],
  account: ['verification', 'inviting', 'correction'],
};

function HelpTopic({ topic }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={t(`help.topics.${topic}.question`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="secondaryText" style={styles.answer}>
          {t(`help.topics.${topic}.answer`)}
        </Text>
      )}
    </View>
  );
}

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader overline={t('tabs.Profile')} title={t('profile.routes.Help.title')} />}>
      <ScrollContent>
        {Object.entries(TOPICS_BY_SECTION).map(([section, topics]) => (
          <Column key={section} gap="md">
            <SectionTitle title={t(`help.sections.${section}`)} />
            <ListCard>
              {topics.map((topic) => (
                <HelpTopic key={topic} topic={topic} />
              ))}
            </ListCard>
          </Column>
        ))}
        <SupportButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACE.lg },
});
