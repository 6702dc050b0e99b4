import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Screen, SectionTitle } from '../../components';
import { formatSignInAddress } from '../../domain/signInAddress';
import { useDeviceDispatch, useDeviceSelector } from '../../features/deviceStore';
import { languageSelected, themeSelected } from '../../features/settingsSlice';
import { useSession } from '../../hooks/useSession';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { DisplayNameSheet } from './components/DisplayNameSheet';

const THEME_OPTIONS = [
  { preference: 'system', icon: 'phone-portrait-outline', tone: 'neutral' },
  { preference: 'light', icon: 'sunny-outline', tone: 'warning' },
  { preference: 'dark', icon: 'moon-outline', tone: 'primary' },
] as const;

export function PreferencesScreen({ navigation }: RootScreenProps<'Preferences'>) {
  const { t } = useTranslation('settings');
  const dispatch = useDeviceDispatch();
  const { user } = useSession();
  const { theme, language } = useDeviceSelector(state => state.settings);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t('preferences.title')} onBack={navigation.goBack}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={user.displayName}
          subtitle={t('preferences.signedInAs', {
            address: formatSignInAddress(user.phone ?? user.email ?? ''),
          })}
          hasChevron
          onPress={() => setIsEditingName(true)}
        />
      </RowGroup>
      <SectionTitle title={t('preferences.theme')} />
      <RowGroup>
        {THEME_OPTIONS.map(({ preference, icon, tone }) => (
          <ListRow
            key={preference}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`preferences.themes.${preference}`)}
            isSelected={theme === preference}
            onPress={() => dispatch(themeSelected(preference))}
          />
        ))}
      </RowGroup>
      <SectionTitle title={t('preferences.language')} />
      <RowGroup>
        {(['system', ...LANGUAGES] as const).map(preference => (
          <ListRow
            key={preference}
            title={
              preference === 'system' ? t('preferences.systemLanguage') : LANGUAGE_NAMES[preference]
            }
            isSelected={language === preference}
            onPress={() => dispatch(languageSelected(preference))}
          />
        ))}
      </RowGroup>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
