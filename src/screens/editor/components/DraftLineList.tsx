import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardList,
  Column,
  IconButton,
  Notice,
  Row,
  SearchField,
  useIsKeyboardVisible,
} from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DraftLine, PricingContext } from '../../../domain/draftLines';
import { spacing } from '../../../theme';
import type { DraftControls } from '../useDraft';
import type { DraftLineControls } from '../useDraftLines';
import { useIsNarrow } from '../useIsNarrow';
import { useItemEntry } from '../useItemEntry';
import { ItemEntrySheets } from './ItemEntrySheets';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { ProductResults } from './ProductResults';

interface DraftLineListProps {
  controls: DraftControls;
  lineControls: DraftLineControls;
  pricing: PricingContext;
  partyCard: ReactNode;
  notices: ReactNode;
  totalsCard: ReactNode;
}

const getLineKey = (line: DraftLine) => line.id;

/** The search field stays in reach above the lines. Its results cover them while it has text. */
export function DraftLineList(props: DraftLineListProps) {
  const { controls, lineControls, pricing } = props;
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isNarrow = useIsNarrow();
  const entry = useItemEntry(controls, lineControls, pricing);
  const { lines, storeId, partyId } = controls.draft;
  const { openedLine, openLine, removeDraftLine } = lineControls;
  const isShowingResults = entry.searchText.trim() !== '' || lines.length === 0;

  return (
    <>
      <Column style={styles.entry}>
        {!isKeyboardVisible && props.partyCard}
        <Row gap="sm">
          <Column isFlexible>
            <SearchField
              value={entry.searchText}
              onChangeText={entry.setSearchText}
              onSubmit={entry.submitSearch}
              placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')}
            />
          </Column>
          <IconButton
            icon="barcode-outline"
            label={t('common:scanBarcode')}
            variant="tinted"
            size="input"
            onPress={() => entry.setIsScannerOpen(true)}
          />
        </Row>
        {entry.lookup.isPending && (
          <Notice tone="info" icon="cloud-download-outline" message={t('lookup.pending')} />
        )}
        {!isKeyboardVisible && props.notices}
      </Column>
      <View style={styles.fill}>
        <View style={styles.fill} aria-hidden={isShowingResults}>
          <CardList
            items={lines}
            getKey={getLineKey}
            revealedItem={lineControls.revealedLine}
            renderItem={line => (
              <LineRow
                line={line}
                onPress={() => openLine(line)}
                onQuantityChange={quantity => lineControls.changeDraftLine({ ...line, quantity })}
                onRemove={() => removeDraftLine(line)}
              />
            )}
            footer={lines.length > 0 && props.totalsCard}
          />
        </View>
        {isShowingResults && (
          <View style={[StyleSheet.absoluteFill, styles.results]}>
            <ProductResults
              searchText={entry.searchText}
              storeId={storeId}
              pricing={pricing}
              onSelect={entry.addProduct}
              onCreate={entry.startFreeTextLine}
            />
          </View>
        )}
      </View>
      {!openedLine && <ItemEntrySheets entry={entry} />}
      {openedLine && (
        <LineSheet
          key={openedLine.id}
          line={openedLine}
          context={pricing}
          partyId={partyId}
          storeId={storeId}
          onSubmit={lineControls.submitOpenedLine}
          onRemove={
            lines.some(({ id }) => id === openedLine.id)
              ? () => removeDraftLine(openedLine)
              : undefined
          }
          onClose={() => openLine(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin covers the list's top padding, so the gap is the same when it scrolls.
  entry: {
    zIndex: 1,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    marginBottom: -spacing.lg,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  results: { backgroundColor: colors.background },
}));
