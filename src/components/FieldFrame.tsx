import type { ReactNode } from 'react';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** A translated message, which replaces the hint. */
  error?: string;
  /** Shares a `<Row align="flex-start">` equally with its neighbours. */
  isFlexible?: boolean;
}

export function FieldFrame({
  label,
  hint,
  error,
  isFlexible,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {Boolean(error) && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    marginTop: 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceRaised },
}));
