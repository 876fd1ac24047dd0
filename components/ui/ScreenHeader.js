import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIXED_CELL_FONT_SCALE, MIN_TARGET_SIZE } from '../../lib/design/dimensions.js';
import { Column, Row } from './Flex.js';
import { RoundButton } from './RoundButton.js';
import { Text } from './Text.js';

function HeaderTitles({ overline, title, variant, align }) {
  return (
    <Column fills>
      {Boolean(overline) && (
        <Text variant="overline" align={align} numberOfLines={1} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {overline}
        </Text>
      )}
      <Text
        variant={variant}
        role="heading"
        align={align}
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
      >
        {title}
      </Text>
    </Column>
  );
}

/** The large header of a tab. `children` are its buttons. */
export function ScreenHeader({ overline, title, children }) {
  return (
    <Row style={styles.header}>
      <HeaderTitles overline={overline} title={title} variant="title" />
      {children}
    </Row>
  );
}

/** The centred header of a pushed screen, with a back button, or a close button if `isModal`. */
export function StackHeader({ overline, title, isModal = false, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <RoundButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <HeaderTitles overline={overline} title={title} variant="section" align="center" />
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  action: { minWidth: MIN_TARGET_SIZE },
});
