import { ActivityIndicator } from 'react-native';
import { IconTile, ListRow, RowGroup, runAfterDismissal, Sheet } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { usePrint } from '../hooks/usePrint';
import { useShare, type ShareRequest } from '../hooks/useShare';
import { useWording } from '../hooks/useWording';

const FILE_TYPES = [
  { fileType: 'image', icon: 'image-outline' },
  { fileType: 'pdf', icon: 'document-text-outline' },
] as const;

interface ShareSheetProps extends Omit<ShareRequest, 'fileType'> {
  /** Adds Print, for a screen that has no print button of its own. */
  hasPrintAction?: boolean;
  onClose: () => void;
}

/** Mount it while it is open. It stays open until the file has been shared. */
export function ShareSheet({ source, message, hasPrintAction = false, onClose }: ShareSheetProps) {
  const { t } = useWording();
  const { colors } = useTheme();
  const { print } = usePrint();
  const { share, pendingFileType } = useShare();

  function handlePrint() {
    onClose();
    runAfterDismissal(() => print(source));
  }

  return (
    <Sheet title={t('common:share')} onClose={onClose}>
      <RowGroup>
        {FILE_TYPES.map(({ fileType, icon }) => (
          <ListRow
            key={fileType}
            title={t(`share.${fileType}`)}
            subtitle={t(`share.${fileType}Hint`)}
            accessibilityLabel={t(`share.${fileType}`)}
            leading={<IconTile icon={icon} />}
            trailing={pendingFileType === fileType && <ActivityIndicator color={colors.primary} />}
            isDisabled={pendingFileType !== null}
            onPress={() => share({ source, fileType, message }, { onSuccess: onClose })}
          />
        ))}
        {hasPrintAction && (
          <ListRow
            title={t('common:print')}
            leading={<IconTile icon="print-outline" />}
            isDisabled={pendingFileType !== null}
            onPress={handlePrint}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
