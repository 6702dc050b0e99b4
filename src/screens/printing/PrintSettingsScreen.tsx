import { Button, Row, Screen, SectionTitle } from '../../components';
import { useAppSelector } from '../../features/store';
import { useLedger } from '../../hooks/useLedger';
import { useShopSettings } from '../../hooks/useShopSettings';
import type { RootScreenProps } from '../../navigation/types';
import { buildSampleContent, buildSampleLabel } from '../../printing/buildSampleContent';
import { buildPrintLayout } from '../../printing/printLayout';
import { ContentSwitches } from './components/ContentSwitches';
import { DocumentPreview } from './components/DocumentPreview';
import { FormatFields } from './components/FormatFields';
import { LabelPreview } from './components/LabelPreview';
import { PreviewFrame } from './components/PreviewFrame';
import { PrinterRows } from './components/PrinterRows';
import { usePrint } from './hooks/usePrint';
import { useWording } from './hooks/useWording';

export function PrintSettingsScreen({ navigation }: RootScreenProps<'PrintSettings'>) {
  const wording = useWording();
  const { t } = wording;
  const { print } = usePrint();
  const settings = useShopSettings();
  const { labelSize, printersByRole } = useAppSelector(state => state.printers);
  const content = buildSampleContent(wording, useLedger().getCurrentTime());
  const label = buildSampleLabel(wording);
  const format = settings.printFormat;

  const footer = (
    <Row>
      {format !== 'label' && printersByRole.label && (
        <Button
          variant="secondary"
          label={t('settings.testLabel')}
          onPress={() => print({ labels: [label] })}
        />
      )}
      <Button
        isFlexible
        icon="print-outline"
        label={t('settings.testPrint')}
        onPress={() => print(format === 'label' ? { labels: [label] } : { content })}
      />
    </Row>
  );
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack} footer={footer}>
      <PrinterRows />
      <SectionTitle title={t('settings.paper')} />
      <FormatFields />
      <SectionTitle title={t('settings.preview')} />
      <PreviewFrame>
        {format === 'label' ? (
          <LabelPreview label={label} size={labelSize} />
        ) : (
          <DocumentPreview layout={buildPrintLayout(content, settings)} format={format} />
        )}
      </PreviewFrame>
      <SectionTitle title={t('settings.content')} />
      <ContentSwitches />
    </Screen>
  );
}
