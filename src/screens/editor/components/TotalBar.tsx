import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';
import type { ColorName } from '../../../theme';

interface TotalBarProps {
  total: Money;
  caption: string;
  captionColor?: ColorName;
  button: ComponentProps<typeof Button>;
}

/** A total too wide to share the line pushes the button onto the next one. */
export function TotalBar({ total, caption, captionColor = 'textMuted', button }: TotalBarProps) {
  const { formatMoney } = useFormatters();
  return (
    <Row gap="sm" style={styles.bar}>
      <Column gap="none" aria-live="polite" style={styles.half}>
        <AppText variant="figure">{formatMoney(total)}</AppText>
        <AppText variant="footnote" color={captionColor}>
          {caption}
        </AppText>
      </Column>
      <Column style={styles.half}>
        <Button {...button} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
