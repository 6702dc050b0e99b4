import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldFrameProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. Its accessible name is `<label>: <text>`. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text ?? placeholder ?? ''}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        <AppText
          variant="input"
          color={text ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
