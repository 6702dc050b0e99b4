import { useTranslation } from 'react-i18next';
import { AppText, Column, SegmentedControl } from '../../../components';

interface DayCountControlProps {
  label: string;
  dayCounts: readonly number[];
  value: number;
  onChange: (dayCount: number) => void;
}

export function DayCountControl({ label, dayCounts, value, onChange }: DayCountControlProps) {
  const { t } = useTranslation('planning');
  return (
    <Column gap="sm">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <SegmentedControl
        options={dayCounts.map(dayCount => ({
          value: String(dayCount),
          label: t('dayCount', { dayCount }),
        }))}
        value={String(value)}
        onChange={text => onChange(Number(text))}
      />
    </Column>
  );
}
