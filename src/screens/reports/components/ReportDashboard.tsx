import { useState } from 'react';
import {
  ActionSheet,
  ChipGroup,
  DateRangeSheet,
  Screen,
  SegmentedControl,
} from '../../../components';
import type { DateRange } from '../../../domain/businessDate';
import { getPeriodRange, REPORT_PERIODS, type ReportPeriod } from '../../../domain/reportPeriods';
import { useShareCsv } from '../../../hooks/useShareCsv';
import { useToday } from '../../../hooks/useToday';
import { useStoreOptions } from '../../stock/components/useStoreOptions';
import { createReportExport } from '../reportExports';
import { useReportTabs } from '../tabs/useReportTabs';
import { useReportContext } from '../useReportContext';
import { useScopeLabel } from '../useScopeLabel';

const ALL_STORES = 'all';

export function ReportDashboard() {
  const today = useToday();
  const tabs = useReportTabs();
  const stores = useStoreOptions();
  const shareCsv = useShareCsv();
  const [tabName, setTabName] = useState(tabs[0].name);
  const [dates, setDates] = useState<ReportPeriod | DateRange>('week');
  const [storeChoice, setStoreChoice] = useState(ALL_STORES);
  const [openSheet, setOpenSheet] = useState<'dates' | 'export' | null>(null);

  const tab = tabs.find(({ name }) => name === tabName) ?? tabs[0];
  const hasDateFilter = tab.filters.includes('dates');
  const hasStoreFilter = tab.filters.includes('store') && stores.length > 1;
  const period = typeof dates === 'string' ? dates : null;
  const range = typeof dates === 'string' ? getPeriodRange(dates, today) : dates;
  const scope = {
    range: hasDateFilter ? range : getPeriodRange('day', today),
    storeId: hasStoreFilter && storeChoice !== ALL_STORES ? storeChoice : null,
  };
  const context = useReportContext(scope);
  const { t, navigation } = context;
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title={t('title')}
      subtitle={useScopeLabel(scope)}
      onBack={navigation.goBack}
      actions={[
        hasDateFilter && {
          icon: 'calendar-outline',
          label: t('chooseDates'),
          onPress: () => setOpenSheet('dates'),
        },
        { icon: 'download-outline', label: t('exportCsv'), onPress: () => setOpenSheet('export') },
      ]}
    >
      <ChipGroup
        options={tabs.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={tab.name}
        onChange={setTabName}
      />
      {hasDateFilter && (
        <SegmentedControl
          options={REPORT_PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setDates}
        />
      )}
      {hasStoreFilter && (
        <ChipGroup
          options={[{ value: ALL_STORES, label: t('allStores') }, ...stores]}
          value={storeChoice}
          onChange={setStoreChoice}
        />
      )}
      <tab.Content scope={scope} period={period} onChooseDates={() => setOpenSheet('dates')} />

      {openSheet === 'dates' && (
        <DateRangeSheet value={range} today={today} onChange={setDates} onClose={closeSheet} />
      )}
      <ActionSheet
        isVisible={openSheet === 'export'}
        title={t('exportCsv')}
        subtitle={t('exportHint')}
        actions={tab.exportNames
          .map(name => createReportExport(name, context))
          .map(csvExport => ({
            label: csvExport.title,
            icon: 'document-text-outline',
            onPress: () => shareCsv.mutate(csvExport),
          }))}
        onClose={closeSheet}
      />
    </Screen>
  );
}
