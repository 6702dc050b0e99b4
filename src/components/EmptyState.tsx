import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further buttons, under the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Column align="center" gap="lg">
        <IconTile icon={icon} tone={tone} size={96} />
        <Column gap="sm">
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </Column>
      </Column>
      {Boolean(action ?? children) && (
        <Column gap="sm">
          {action && <Button {...action} />}
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: 20,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
