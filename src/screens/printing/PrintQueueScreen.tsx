import { useState } from 'react';
import { ActionSheet, Button, CardList, Screen } from '../../components';
import {
  getDocumentId,
  getErrorCode,
  isInFlight,
  type PrintJob,
} from '../../features/printQueueSlice';
import { useAppSelector } from '../../features/store';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { PrintJobRow } from './components/PrintJobRow';
import { usePrintJobActions } from './hooks/usePrintJobActions';
import { useWording } from './hooks/useWording';

const SECTIONS = ['faulty', 'pending', 'printed'] as const;

function getSection(job: PrintJob): (typeof SECTIONS)[number] {
  if (getErrorCode(job) !== null) return 'faulty';
  return job.state.status === 'printed' ? 'printed' : 'pending';
}

export function PrintQueueScreen({ navigation }: RootScreenProps<'PrintQueue'>) {
  const { t, formatters } = useWording();
  const { retryJobs, removeJobs } = usePrintJobActions();
  const jobs = useAppSelector(state => state.printQueue.jobs);
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);
  const selectedJob = jobs.find(job => job.id === selectedJobId);
  const selectedDocumentId = selectedJob ? getDocumentId(selectedJob) : null;
  const faultyJobs = jobs.filter(job => getSection(job) === 'faulty');
  const sortedJobs = SECTIONS.flatMap(section =>
    jobs.filter(job => getSection(job) === section).reverse(),
  );
  const openSettings = () => navigation.navigate('PrintSettings', undefined, { pop: true });

  function describeJob(job: PrintJob): string {
    const errorCode = getErrorCode(job);
    if (errorCode !== null) return getErrorMessage(errorCode, formatters);
    return `${t(`queue.statuses.${job.state.status}`)} · ${formatters.formatDateTime(job.createdAt)}`;
  }

  return (
    <Screen
      title={t('queue.title')}
      layout="fill"
      onBack={navigation.goBack}
      actions={[{ icon: 'settings-outline', label: t('settings.title'), onPress: openSettings }]}
      footer={
        faultyJobs.length > 1 && (
          <Button
            icon="refresh"
            label={t('queue.retryAll', { count: faultyJobs.length })}
            onPress={() => retryJobs(faultyJobs)}
          />
        )
      }
    >
      <CardList
        items={sortedJobs}
        getKey={job => job.id}
        getSection={job => ({ title: t(`queue.sections.${getSection(job)}`) })}
        renderItem={job => (
          <PrintJobRow
            job={job}
            title={job.title}
            subtitle={describeJob(job)}
            onPress={() => setSelectedJobId(job.id)}
          />
        )}
        empty={{
          icon: 'print-outline',
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
          action: { label: t('queue.setUpPrinter'), onPress: openSettings },
        }}
      />
      {selectedJob && (
        <ActionSheet
          title={selectedJob.title}
          subtitle={describeJob(selectedJob)}
          onClose={() => setSelectedJobId(null)}
          actions={[
            selectedDocumentId !== null && {
              icon: 'document-text-outline',
              label: t('queue.openDocument'),
              onPress: () =>
                navigation.navigate('DocumentDetail', { documentId: selectedDocumentId }),
            },
            !isInFlight(selectedJob) && {
              icon: 'trash-outline',
              label: t('queue.remove'),
              isDestructive: true,
              onPress: () => removeJobs([selectedJob]),
            },
            faultyJobs.length > 1 &&
              faultyJobs.includes(selectedJob) && {
                icon: 'trash-outline',
                label: t('queue.removeAll', { count: faultyJobs.length }),
                description: t('queue.removeHint'),
                isDestructive: true,
                onPress: () => removeJobs(faultyJobs),
              },
          ]}
        />
      )}
    </Screen>
  );
}
