import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { InboxButton } from '../../../components/InboxButton.js';
import { Button, Column, RoundButton, Row, ScreenHeader, SegmentedControl } from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount, useProfile } from '../../../hooks/account.js';

export const SEGMENTS = ['posted', 'responded'];

const MIN_WIDTH_FOR_BUTTON_LABEL = 370;

function NewShiftButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = {
    icon: 'plus',
    label: t('newShift.title'),
    onPress: () => navigation.navigate('NewShift'),
    requiresNetwork: true,
  };
  return width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL ? (
    <RoundButton {...buttonProps} isPrimary />
  ) : (
    <Button {...buttonProps} isPill />
  );
}

export function MyShiftsHeader({ segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { data: profile } = useProfile(account.id);

  return (
    <>
      <ScreenHeader overline={profile?.practiceName ?? account.name} title={t('tabs.MyShifts')}>
        <NewShiftButton />
      </ScreenHeader>
      {ACCESS.verifiedGp(account) && (
        <Row>
          <Column fills>
            <SegmentedControl
              options={SEGMENTS.map((value) => ({ value, label: t(`myShifts.${value}`) }))}
              value={segment}
              onChange={(value) => navigation.setParams({ segment: value })}
            />
          </Column>
          <RoundButton icon="calendar" label={t('myShifts.agenda')} onPress={() => navigation.navigate('Agenda')} />
          <InboxButton />
        </Row>
      )}
    </>
  );
}
