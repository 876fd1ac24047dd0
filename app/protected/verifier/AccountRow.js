import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components/ui/index.js';
import { joinDetails } from '../../../lib/format/text.js';

export function AccountRow({ account: { name, role, placeName }, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={joinDetails(t(`roles.${role}`), placeName)}
      {...rowProps}
    />
  );
}
