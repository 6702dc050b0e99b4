import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { runAfterDismissal } from './modalDismissal';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it may open another sheet or a system picker. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose'
> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              subtitle={action.description}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={action.isDestructive ? 'danger' : 'primary'}
                  size={36}
                />
              }
              onPress={() => {
                sheetProps.onClose();
                runAfterDismissal(action.onPress);
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
