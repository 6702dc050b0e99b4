import type { MemberStatus } from '../../services/members/memberQueries';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MembersScreen } from './MembersScreen';
import { TopUpScreen } from './TopUpScreen';

export type MembersParamList = {
  Members: { status?: MemberStatus } | undefined;
  MemberDetail: { memberId: string };
  /** With `isForCart`, the new member joins the cart at Checkout. */
  MemberForm: { memberId?: string; isForCart?: boolean } | undefined;
  TopUp: { memberId: string; replacedDocumentId?: string };
};

export const membersRoutes = {
  Members: MembersScreen,
  MemberDetail: MemberDetailScreen,
  MemberForm: MemberFormScreen,
  TopUp: TopUpScreen,
};
