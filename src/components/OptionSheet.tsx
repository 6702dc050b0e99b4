import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import type { Option } from './Chip';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value extends string> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'layout'> {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Picks one of a few options, then closes. `children` are drawn above the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
