import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FigureCard } from '../../../components/FigureCard.js';
import { Icon, Text, Touchable } from '../../../components/ui/index.js';
import { CORNER_RADIUS, FIXED_CELL_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '../../../lib/design/dimensions.js';
import { formatDate, formatDateTitle } from '../../../lib/format/dates.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';

const TILE_MARGIN = 3;
const STYLES_BY_STATE = {
  vacant: { tone: 'warning' },
  covered: { tone: 'success', icon: 'check' },
  unplanned: { tone: 'neutral', icon: 'minus' },
};

function getCoverageState({ entryCount, vacancyCount }) {
  if (entryCount === 0) {
    return 'unplanned';
  }
  return vacancyCount > 0 ? 'vacant' : 'covered';
}

function DayTile({ day, onPress }) {
  const { t } = useTranslation();
  const state = getCoverageState(day);
  const { tone, icon } = STYLES_BY_STATE[state];
  const { backgroundColor } = useAppearance().tones[tone];
  const stateText = t(`coverage.states.${state}`, { count: day.vacancyCount });

  return (
    <Touchable aria-label={`${formatDateTitle(day.date)}: ${stateText}`} onPress={onPress} style={styles.day}>
      <View style={[styles.tile, { backgroundColor }]}>
        {icon ? (
          <Icon name={icon} color={tone} />
        ) : (
          <Text variant="section" color={tone} isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
            {day.vacancyCount}
          </Text>
        )}
      </View>
      <Text variant="small" color="secondaryText" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
        {`${formatDate(day.date, 'shortWeekday').slice(0, 2)} ${formatDate(day.date, 'day')}`}
      </Text>
    </Touchable>
  );
}

/** Shows the `days` of `useWeekCoverage`. A day opens the roster editor there. */
export function CoverageCard({ orgId, days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryCount = days.reduce((sum, day) => sum + day.entryCount, 0);
  const vacancyCount = days.reduce((sum, day) => sum + day.vacancyCount, 0);

  return (
    <FigureCard
      overline={t('coverage.title')}
      figure={t(`coverage.states.${getCoverageState({ entryCount, vacancyCount })}`, { count: vacancyCount })}
      detail={entryCount > 0 ? t('coverage.entryCount', { count: entryCount }) : t('coverage.startHint')}
    >
      {/* Seven 44-point targets do not fit on the narrowest phone. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.days}
      >
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            onPress={() => navigation.navigate('RosterEditor', { orgId, date: day.date })}
          />
        ))}
      </ScrollView>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  days: { flexGrow: 1, paddingHorizontal: SPACE.lg - TILE_MARGIN },
  day: { width: MIN_TARGET_SIZE, flexGrow: 1, alignItems: 'center', gap: SPACE.xs, paddingHorizontal: TILE_MARGIN },
  tile: {
    height: 40,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.tile,
  },
});
