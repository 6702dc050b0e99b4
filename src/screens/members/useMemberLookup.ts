import { useLedger } from '../../hooks/useLedger';
import { useShowError } from '../../hooks/useShowError';
import { findMember, type MemberCard } from '../../services/members/memberQueries';

/** Returns the handler for a scanned card or a submitted search, which opens its only match. */
export function useMemberLookup(onFound: (member: MemberCard) => void): (text: string) => void {
  const ledger = useLedger();
  const showError = useShowError();
  return text => {
    findMember(ledger, text).then(member => member && onFound(member), showError);
  };
}
