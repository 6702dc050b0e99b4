import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * `medium` shrinks the amount due and moves Split payment to the header. `compact` also moves the
 * amount due there and lowers the keys.
 */
export type PaymentDensity = 'full' | 'medium' | 'compact';

/** The height within the safe area at which a cash payment fits without scrolling. */
const REQUIRED_HEIGHTS = { full: 755, medium: 670 };

export function usePaymentDensity(): PaymentDensity {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  if (height >= REQUIRED_HEIGHTS.full) return 'full';
  return height >= REQUIRED_HEIGHTS.medium ? 'medium' : 'compact';
}
