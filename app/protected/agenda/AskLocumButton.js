import { useTranslation } from 'react-i18next';

import { ErrorAlert, InlineAlert, showSuccessToast, SubmitButton } from '../../../components/ui/index.js';
import { useInviteLocum } from '../../../hooks/availability.js';

/** Asks `locum` to respond to the shifts that they could cover, and then says that they were asked. */
export function AskLocumButton({ locum: { id: userId, name, shiftIds, isAsked, hasWorkedBefore } }) {
  const { t } = useTranslation();
  const invite = useInviteLocum();

  function askLocum() {
    invite.mutate(
      { userId, shiftIds },
      { onSuccess: () => showSuccessToast(t('availableLocums.askedName', { name })) },
    );
  }

  if (isAsked || invite.isSuccess) {
    return <InlineAlert tone="info" icon="send" message={t('availableLocums.asked')} />;
  }
  return (
    <>
      <ErrorAlert error={invite.error} />
      <SubmitButton
        variant={hasWorkedBefore ? 'primary' : 'tinted'}
        icon="send"
        label={t('availableLocums.ask')}
        mutation={invite}
        onPress={askLocum}
      />
    </>
  );
}
