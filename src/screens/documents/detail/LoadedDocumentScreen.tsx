import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Notice, Screen } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isBackdated } from '../../../domain/businessDate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { LabelSheet, PrintJobCard, ShareSheet } from '../../printing';
import { AmountRows } from './AmountRows';
import { CancelOrderSheet } from './CancelOrderSheet';
import { DocumentFacts } from './DocumentFacts';
import { DocumentFooter } from './DocumentFooter';
import { DocumentHeadline } from './DocumentHeadline';
import { RelatedDocuments } from './RelatedDocuments';
import { SavedHeadline } from './SavedHeadline';
import { SlipList } from './SlipList';
import { useDocumentActions, type DetailSheetName } from './useDocumentActions';
import { VoidNotice } from './VoidNotice';
import { VoidSheet } from './VoidSheet';

interface LoadedDocumentScreenProps {
  detail: DocumentDetail;
  isJustSaved: boolean;
}

export function LoadedDocumentScreen({ detail, isJustSaved }: LoadedDocumentScreenProps) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useRootNavigation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const [sheetName, openSheet] = useState<DetailSheetName | null>(null);
  const closeSheet = () => openSheet(null);
  const actions = useDocumentActions(detail, openSheet);
  const { summary } = detail;
  const source = { documentId: summary.id };
  const typeName = t(`common:documentTypes.${summary.type}`);
  const date = formatRelativeDate(summary.businessDate);
  const dateAndTime = isBackdated(summary) ? date : `${date} ${formatTime(summary.createdAt)}`;

  const header = isJustSaved ? (
    <SavedHeadline detail={detail} />
  ) : (
    <>
      <DocumentHeadline summary={summary} />
      <VoidNotice detail={detail} />
      {detail.hasConflict && (
        <Notice
          tone="warning"
          message={t('conflicts.notice')}
          action={{
            label: t('conflicts.review'),
            onPress: () => navigation.navigate('DocumentConflicts'),
          }}
        />
      )}
    </>
  );
  const footer = (
    <>
      <PrintJobCard documentId={summary.id} />
      {!isJustSaved && <DocumentFacts detail={detail} />}
      {!isJustSaved && <RelatedDocuments detail={detail} />}
    </>
  );

  return (
    <Screen
      layout="fill"
      title={summary.number}
      subtitle={`${typeName} · ${dateAndTime}`}
      onBack={isJustSaved ? undefined : navigation.goBack}
      onClose={isJustSaved ? navigation.goBack : undefined}
      actions={[
        actions.menu.some(Boolean) && {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => openSheet('menu'),
        },
      ]}
      footer={
        <DocumentFooter
          summary={summary}
          isJustSaved={isJustSaved}
          mainAction={actions.main}
          onShare={() => openSheet('share')}
        />
      }
    >
      <SlipList
        detail={detail}
        isCompact={isJustSaved}
        header={header}
        amounts={summary.stockLineCount === 0 && <AmountRows detail={detail} />}
        footer={footer}
      />
      {sheetName === 'menu' && (
        <ActionSheet
          title={summary.number}
          subtitle={typeName}
          actions={actions.menu}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'void' && <VoidSheet detail={detail} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelOrderSheet summary={summary} onClose={closeSheet} />}
      {sheetName === 'share' && <ShareSheet source={source} onClose={closeSheet} />}
      {sheetName === 'labels' && <LabelSheet source={source} onClose={closeSheet} />}
    </Screen>
  );
}
