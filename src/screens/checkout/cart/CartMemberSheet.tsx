import { memberChanged } from '../../../features/cartSlice';
import { useAppDispatch } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { MemberPickerSheet } from '../../members/components/MemberPickerSheet';

/** Finds or enrols the cart's member. Mount only while open. */
export function CartMemberSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  return (
    <MemberPickerSheet
      onSelect={member => {
        dispatch(memberChanged(member.id));
        onClose();
      }}
      onCreate={() => {
        onClose();
        navigation.navigate('MemberForm', { isForCart: true });
      }}
      onClose={onClose}
    />
  );
}
