import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { ImportKind } from '../../../domain/importing/importFields';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

const KINDS = ['products', 'customers', 'suppliers'] as const;
const TIPS = [
  { key: 'format', icon: 'document-text-outline', tone: 'primary' },
  { key: 'preview', icon: 'eye-outline', tone: 'info' },
  { key: 'repeat', icon: 'repeat-outline', tone: 'success' },
] as const;

interface ImportStartProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onPickFile: () => void;
  isReading: boolean;
  error: Error | null;
}

export function ImportStart({
  kind,
  onKindChange,
  onPickFile,
  isReading,
  error,
}: ImportStartProps) {
  const { t } = useTranslation('dataTransfer');
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  return (
    <Screen
      title={t('import.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(error ? 'import.chooseAnother' : 'import.chooseFile')}
          isLoading={isReading}
          onPress={onPickFile}
        />
      }
    >
      <SegmentedControl
        options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={onKindChange}
      />
      {error ? (
        <Notice
          tone="danger"
          title={t('import.refusedTitle')}
          message={getErrorMessage(error, formatters)}
        />
      ) : (
        <EmptyState
          icon={kind === 'products' ? 'cube-outline' : 'people-outline'}
          title={t(`import.headlines.${kind}`)}
          message={t(`import.sources.${kind}`)}
        />
      )}
      <RowGroup>
        {TIPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`import.tips.${key}Title`)}
            subtitle={t(`import.tips.${key}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
