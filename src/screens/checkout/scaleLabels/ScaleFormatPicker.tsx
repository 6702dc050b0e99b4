import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListRow,
  Row,
  RowGroup,
  SectionTitle,
  SegmentedControl,
} from '../../../components';
import { SCALE_LABEL_PATTERNS, type ScaleLabelFormat } from '../../../domain/scaleLabel';

const VALUE_KINDS = ['weight', 'price', 'wholePrice'] as const;

/** The digits and colour that illustrate each part of a pattern. */
const EXAMPLES = {
  P: { digits: '20', color: 'textMuted' },
  I: { digits: '123456', color: 'primary' },
  V: { digits: '017500', color: 'success' },
  C: { digits: '4', color: 'textMuted' },
} as const;

function PatternExample({ pattern }: { pattern: string }) {
  const parts = pattern.match(/P+|I+|V+|C+/g) ?? [];
  return (
    <Row gap="sm" aria-hidden>
      {parts.map((part, index) => {
        const { digits, color } = EXAMPLES[part[0] as keyof typeof EXAMPLES];
        return (
          <AppText key={index} variant="amount" color={color}>
            {digits.slice(0, part.length)}
          </AppText>
        );
      })}
    </Row>
  );
}

interface ScaleFormatPickerProps {
  format: ScaleLabelFormat;
  onChange: (format: ScaleLabelFormat) => void;
}

export function ScaleFormatPicker({ format, onChange }: ScaleFormatPickerProps) {
  const { t } = useTranslation('checkout');
  const valueKey = format.valueKind === 'weight' ? 'scale.weightPattern' : 'scale.pricePattern';
  return (
    <>
      <SectionTitle title={t('scale.valueKind')} />
      <SegmentedControl
        options={VALUE_KINDS.map(value => ({ value, label: t(`scale.valueKinds.${value}`) }))}
        value={format.valueKind}
        onChange={valueKind => onChange({ ...format, valueKind })}
      />
      <SectionTitle title={t('scale.pattern')} />
      <RowGroup>
        {SCALE_LABEL_PATTERNS.map(pattern => (
          <ListRow
            key={pattern}
            title={t(valueKey, {
              itemDigits: pattern.replace(/[^I]/g, '').length,
              valueDigits: pattern.replace(/[^V]/g, '').length,
            })}
            isSelected={pattern === format.pattern}
            onPress={() => onChange({ ...format, pattern })}
          >
            <PatternExample pattern={pattern} />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
