import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, ScannerView } from '../../../components';
import { cameraToggled, inputQueued } from '../../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { spacing } from '../../../theme';
import { useIsCartUnposted } from '../cart/useIsCartUnposted';
import { CartQuestionSheet } from './CartQuestionSheet';
import { HardwareScannerInput } from './HardwareScannerInput';
import { useCartInputQueue } from './useCartInputQueue';

/** The camera, the hardware scanner and what they ask. `isCovered` while another sheet is open. */
export function CartScanner({ isCovered }: { isCovered: boolean }) {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isCartUnposted = useIsCartUnposted();
  const isCameraShown = useAppSelector(state => state.cart.isCameraShown);
  const isActive = isVisible && !isCovered;
  const { feedback, question, answers } = useCartInputQueue(isActive && isCartUnposted);
  const isListening = isActive && question === null;

  const queueBarcode = (barcode: string) => dispatch(inputQueued({ kind: 'barcode', barcode }));
  const toggleCamera = () => dispatch(cameraToggled());

  // Feedback is drawn over the idle notice, so that the cart does not move under a finger.
  function renderNotice(idleNotice: ReactNode) {
    return (
      <View style={styles.notice}>
        <View aria-hidden={feedback !== null} style={feedback && styles.covered}>
          {idleNotice}
        </View>
        <View aria-live="polite" pointerEvents="none" style={styles.feedback}>
          {feedback && <Notice {...feedback} />}
        </View>
      </View>
    );
  }

  return (
    <View>
      {isCameraShown && (
        <ScannerView
          onScan={queueBarcode}
          feedback={feedback}
          isPaused={!isListening}
          isCameraOn={isVisible}
          renderNotice={renderNotice}
          onHide={toggleCamera}
        />
      )}
      {!isCameraShown &&
        renderNotice(
          <Notice
            tone="neutral"
            icon="barcode-outline"
            message={t('scanner.gunHint')}
            action={{ label: t('scanner.showCamera'), onPress: toggleCamera }}
          />,
        )}
      {isListening && <HardwareScannerInput onScan={queueBarcode} />}
      {question && (
        <CartQuestionSheet question={question} answers={answers} onScan={queueBarcode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  covered: { opacity: 0 },
  feedback: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
