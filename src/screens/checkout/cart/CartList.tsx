import { memo, useMemo } from 'react';
import { CardList } from '../../../components';
import type { DraftLine } from '../../../domain/draftLines';
import { useAppSelector } from '../../../features/store';
import { LineRow } from '../../editor/components/LineRow';
import { CartMemberCard } from './CartMemberCard';
import { EmptyCart } from './EmptyCart';
import { useCartLineActions, type CartLineActions } from './useCartLineActions';

interface CartRowProps {
  line: DraftLine;
  actions: CartLineActions;
  onEdit: (line: DraftLine) => void;
}

const CartRow = memo(function CartRow({ line, actions, onEdit }: CartRowProps) {
  return (
    <LineRow
      line={line}
      onPress={() => onEdit(line)}
      onQuantityChange={quantity => actions.changeLine({ ...line, quantity })}
      onRemove={() => actions.removeLineWithUndo(line)}
    />
  );
});

interface CartListProps {
  /** Must keep its identity between renders. */
  onEditLine: (line: DraftLine) => void;
  onFindMember: () => void;
}

export function CartList({ onEditLine, onFindMember }: CartListProps) {
  const lines = useAppSelector(state => state.cart.current.lines);
  const actions = useCartLineActions();
  const newestLinesFirst = useMemo(() => [...lines].reverse(), [lines]);
  const isEmpty = lines.length === 0;
  const footer = useMemo(
    () => (
      <>
        {isEmpty && <EmptyCart />}
        <CartMemberCard onFindMember={onFindMember} />
      </>
    ),
    [isEmpty, onFindMember],
  );
  return (
    <CardList
      items={newestLinesFirst}
      getKey={line => line.id}
      renderItem={line => <CartRow line={line} actions={actions} onEdit={onEditLine} />}
      footer={footer}
    />
  );
}
