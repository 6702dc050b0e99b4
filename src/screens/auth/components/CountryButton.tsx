import { type CountryCode, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useDisplayNames } from '../../../hooks/useDisplayNames';
import { sizes, spacing } from '../../../theme';
import { CodePickerSheet } from './CodePickerSheet';

export function useDeviceCountry(): CountryCode {
  const { regionCode } = usePlatform().device.getLocale();
  return isSupportedCountry(regionCode) ? regionCode : 'US';
}

interface CountryButtonProps {
  country: CountryCode;
  onChange: (country: CountryCode) => void;
}

/** The calling code at the start of a phone number field. */
export function CountryButton({ country, onChange }: CountryButtonProps) {
  const { t } = useTranslation('auth');
  const names = useDisplayNames('region');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = Object.entries(names).flatMap(([code, name]) =>
    isSupportedCountry(code) ? [{ code, name, detail: `+${getCountryCallingCode(code)}` }] : [],
  );

  return (
    <>
      <Touchable
        aria-label={`${t('signIn.country')}: ${names[country]}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="button">{`${country} +${getCountryCallingCode(country)}`}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isPickerOpen && (
        <CodePickerSheet
          title={t('signIn.country')}
          options={options}
          selectedCode={country}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
