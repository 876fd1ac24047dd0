import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../../components/ui/index.js';

export function NotifySwitch({ value, ...switchProps }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={value ? 'bell' : 'bell-off'}
      tone={value ? 'brand' : 'neutral'}
      title={t('savedFilters.notify')}
      detail={value ? t('savedFilters.notifyOn') : t('savedFilters.notifyOff')}
      value={value}
      {...switchProps}
    />
  );
}
