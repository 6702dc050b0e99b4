export { ActionSheet, type SheetAction } from './ActionSheet';
export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Badge, type BadgeProps } from './Badge';
export { BarChart, type ChartBar } from './BarChart';
export { BarcodeField } from './BarcodeField';
export { Button } from './Button';
export { Card, RowGroup } from './Card';
export { CardList } from './CardList';
export type { ListSection } from './cardListEntries';
export { Chip, ChipGroup, ChipRow, type Option } from './Chip';
export { ConfirmSheet } from './ConfirmSheet';
export { CountBadge } from './CountBadge';
export { DateRangeChip } from './DateRangeChip';
export { DateRangeSheet } from './DateRangeSheet';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FieldFrame } from './FieldFrame';
export {
  FormBarcodeField,
  FormDateField,
  FormNumberField,
  FormSelectField,
  FormTextField,
  FormUnitField,
} from './FormFields';
export { HeadlineCard, type Statistic } from './HeadlineCard';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Keypad } from './Keypad';
export { ListRow } from './ListRow';
export { LockedState } from './LockedState';
export { runAfterDismissal } from './modalDismissal';
export { Notice } from './Notice';
export { NumberField } from './NumberField';
export { OptionSheet, type SheetOption } from './OptionSheet';
export { PendingScreen } from './PendingScreen';
export { PickerField } from './PickerField';
export { ProgressBar } from './ProgressBar';
export { QueryState } from './QueryState';
export { ScannerSheet } from './ScannerSheet';
export { ScannerView, type ScanFeedback } from './ScannerView';
export { Screen } from './Screen';
export type { HeaderAction } from './ScreenHeader';
export { SearchField } from './SearchField';
export { SectionTitle } from './SectionTitle';
export { SegmentedControl } from './SegmentedControl';
export { SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { DetailSkeleton, ListSkeleton, Skeleton } from './Skeleton';
export { Column, Row } from './Stack';
export { StatCard } from './StatCard';
export { Stepper } from './Stepper';
export { SummaryRow } from './SummaryRow';
export { SwipeableRow } from './SwipeableRow';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
export { useFieldSchemas } from './useFieldSchemas';
export { useIsKeyboardVisible } from './useIsKeyboardVisible';
export { useScannerSheet } from './useScannerSheet';
export { NumberSheet, TextSheet } from './ValueSheet';
