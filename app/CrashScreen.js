import { useTranslation } from 'react-i18next';

import { Button, EmptyView, Screen, ScrollContent } from '../components/ui/index.js';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen.js';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen>
      <ScrollContent>
        <EmptyView icon="alert-octagon" tone="danger" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
