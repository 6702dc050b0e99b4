import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Row, Sheet } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppStoreLinks } from '../useAppStoreLinks';

const PRIVACY_TOPICS = ['account', 'books', 'payment', 'crashes', 'deletion'] as const;

/** Both app stores require the renewal terms, the terms of use and the privacy notice here. */
export function SubscriptionTerms() {
  const { t } = useTranslation('account');
  const appStore = t(`appStores.${usePlatform().device.getPlatform()}`);
  const openPage = useAppStoreLinks();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);

  return (
    <Column gap="none">
      <AppText variant="footnote" color="textMuted" align="center">
        {t('terms.renewal', { appStore })}
      </AppText>
      <Row gap="none" justify="center">
        <Button
          label={t('terms.termsOfUse')}
          variant="text"
          size="small"
          onPress={() => openPage('termsOfUse')}
        />
        <Button
          label={t('terms.privacy')}
          variant="text"
          size="small"
          onPress={() => setIsPrivacyOpen(true)}
        />
      </Row>
      {isPrivacyOpen && (
        <Sheet title={t('terms.privacy')} onClose={() => setIsPrivacyOpen(false)}>
          {PRIVACY_TOPICS.map(topic => (
            <Column key={topic} gap="none">
              <AppText variant="bodyStrong">{t(`privacy.${topic}.title`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`privacy.${topic}.message`)}
              </AppText>
            </Column>
          ))}
        </Sheet>
      )}
    </Column>
  );
}
