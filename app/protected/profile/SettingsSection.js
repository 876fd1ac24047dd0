import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, MenuSheet, SectionTitle } from '../../../components/ui/index.js';
import { LANGUAGES } from '../../../functions/domain/users.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { useLanguage } from '../../../providers/LanguageProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { RouteRow } from './RouteRow.js';

/** Chooses one of `options`, or null to follow the phone. */
function PreferenceRow({ icon, title, options, value, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const getLabel = (option) => t(`profile.options.${option ?? 'system'}`);
  const items = [null, ...options].map((option) => ({
    role: 'radio',
    title: getLabel(option),
    isChecked: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={getLabel(value)}
      onPress={() => openSheet(MenuSheet, { title, items })}
    />
  );
}

export function SettingsSection() {
  const { t } = useTranslation();
  const { preferredLanguage, setPreferredLanguage } = useLanguage();
  const { preferredScheme, setPreferredScheme } = useAppearance();
  return (
    <>
      <SectionTitle title={t('profile.sections.settings')} />
      <ListCard>
        <RouteRow name="NotificationSettings" />
        <PreferenceRow
          icon="globe"
          title={t('profile.language')}
          options={LANGUAGES}
          value={preferredLanguage}
          onChange={setPreferredLanguage}
        />
        <PreferenceRow
          icon="sun"
          title={t('profile.appearance')}
          options={['light', 'dark']}
          value={preferredScheme}
          onChange={setPreferredScheme}
        />
        <RouteRow name="Privacy" />
      </ListCard>
    </>
  );
}
