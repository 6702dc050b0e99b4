import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { AppText, Button, Card, EmptyState, Notice, Screen } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { PickedFile } from '../../../platform/mediaServices';
import { usePickBackup } from '../usePickBackup';
import { useRestore } from '../useRestore';
import { BackupContents } from './BackupContents';
import { LabelledProgress } from './LabelledProgress';

interface RestoreViewProps {
  file: PickedFile;
  onFileChange: (file: PickedFile) => void;
  onClose: () => void;
  onRestored?: () => void;
}

/** A whole screen. It needs no navigator, since it also shows before a shop has opened. */
export function RestoreView({ file, onFileChange, onClose, onRestored }: RestoreViewProps) {
  const { t } = useTranslation('backup');
  const formatters = useFormatters();
  const restore = useRestore(file.path, onRestored);
  const { inspection, progress, isRestoring, restoreError } = restore;
  const picking = usePickBackup(pickedFile => {
    restore.removeFile();
    onFileChange(pickedFile);
  });
  const describeError = (error: Error) =>
    `${getErrorMessage(error, formatters)} ${t('restore.nothingChanged')}`;

  function closeView() {
    // An inspection that is still running needs the file, which the system can then evict.
    if (!inspection.isFetching) restore.removeFile();
    onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    if (!isRestoring) closeView();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function renderFooter() {
    if (inspection.error) {
      return (
        <Button
          label={t('restore.chooseAnother')}
          isLoading={picking.isPending}
          onPress={picking.mutate}
        />
      );
    }
    if (isRestoring) {
      return (
        <>
          <LabelledProgress label={t('restore.restoring')} fraction={progress} />
          <AppText variant="caption" color="textMuted">
            {t('restore.keepOpen')}
          </AppText>
        </>
      );
    }
    return (
      <>
        {restoreError && <Notice tone="danger" message={describeError(restoreError)} />}
        <Button
          label={t('restore.action')}
          isDisabled={!inspection.data}
          onPress={restore.startRestore}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('restore.title')}
      subtitle={file.name}
      onClose={isRestoring ? undefined : closeView}
      footer={renderFooter()}
    >
      {inspection.isPending && (
        <Card>
          <LabelledProgress label={t('restore.checking')} fraction={progress} />
        </Card>
      )}
      {inspection.error && (
        <EmptyState
          icon="document-outline"
          tone="danger"
          title={t('restore.refusedTitle')}
          message={describeError(inspection.error)}
        />
      )}
      {inspection.data && <BackupContents summary={inspection.data} />}
    </Screen>
  );
}
