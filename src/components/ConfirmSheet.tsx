import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Row } from './Stack';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose' | 'children'
> {
  message?: string;
  /** What confirming changes, one sentence each. */
  effects?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open while the work runs or fails. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmSheet({
  message,
  effects = [],
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      {effects.length > 0 && (
        <Card>
          {effects.map((effect, index) => (
            <Row key={index} gap="sm" align="flex-start">
              <Icon name="arrow-forward" size={18} color="textMuted" />
              <AppText style={styles.effect}>{effect}</AppText>
            </Row>
          ))}
        </Card>
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  effect: { flex: 1 },
});
