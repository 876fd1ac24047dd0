import { useTranslation } from 'react-i18next';

import { SupportButton } from '../../../components/SupportButton.js';
import { ListCard, ListRow, Sheet, Text } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { formatDate } from '../../../lib/format/dates.js';

export function PersonalDetailsSheet({ account, onClose }) {
  const { t } = useTranslation();
  const { name, email, registerNumber, postcode, houseNumber, invitedByName, createdAt } = account;
  const valuesByField = {
    name,
    email,
    registerNumber,
    address: houseNumber && t('profile.details.addressValue', { postcode, houseNumber }),
    invitedByName,
    createdAt: formatDate(getWallClock(createdAt).date, 'fullDate'),
  };

  return (
    <Sheet title={t('profile.details.title')} onClose={onClose}>
      <ListCard>
        {Object.entries(valuesByField).map(
          ([field, value]) => value && <ListRow key={field} overline={t(`profile.details.${field}`)} title={value} />,
        )}
      </ListCard>
      <Text variant="detail">{t('profile.details.note')}</Text>
      <SupportButton />
    </Sheet>
  );
}
