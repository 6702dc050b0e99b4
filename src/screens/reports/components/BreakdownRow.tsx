import { ListRow, ProgressBar } from '../../../components';
import type { RowDescription } from '../breakdowns/breakdown';

interface BreakdownRowProps {
  description: RowDescription;
  /** Draws the row as part of a ranking whose first row has this weight. */
  topWeight?: number;
}

export function BreakdownRow({ description, topWeight }: BreakdownRowProps) {
  const { leading, title, subtitle, value, isNegative, badge, weight = 0, onPress } = description;
  const isRanked = topWeight !== undefined && weight > 0;
  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={isRanked ? undefined : subtitle}
      value={value}
      valueColor={isNegative ? 'danger' : 'text'}
      badge={badge}
      onPress={onPress}
    >
      {isRanked && <ProgressBar fraction={weight / topWeight} />}
    </ListRow>
  );
}
