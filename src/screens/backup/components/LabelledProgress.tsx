import { Column, ProgressBar, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { RATE_SCALE } from '../../../domain/units';

export function LabelledProgress({ label, fraction }: { label: string; fraction: number }) {
  const { formatRate } = useFormatters();
  return (
    <Column gap="sm">
      <SummaryRow label={label} value={formatRate(Math.round(fraction * RATE_SCALE))} />
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
