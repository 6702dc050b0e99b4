import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onAccent}
          trackColor={{ false: colors.textMuted, true: colors.chartPrimary }}
        />
      }
    />
  );
}
