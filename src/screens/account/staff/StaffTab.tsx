import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/operationTypes';
import {
  Avatar,
  Badge,
  type BadgeProps,
  Card,
  Column,
  EmptyState,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { formatSignInAddress } from '../../../domain/signInAddress';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSession } from '../../../hooks/useSession';
import { useStoreOptions } from '../../stock/components/useStoreOptions';
import { UsageMeter } from '../components/UsageMeter';
import { countStaff } from '../plans';

interface PersonRowProps {
  person: Schemas['StaffMember'] | Schemas['StaffInvitation'];
  badge: BadgeProps | undefined;
  onPress: (() => void) | undefined;
}

function PersonRow({ person, badge, onPress }: PersonRowProps) {
  const { t } = useTranslation('account');
  const store = useStoreOptions().find(option => option.value === person.storeId);
  const access =
    person.role === 'owner'
      ? [t('roles.owner'), t('staff.allStores')]
      : [store?.label, ...person.permissions.map(name => t(`permissions.${name}.title`))];
  const address = person.phone ?? ('email' in person ? person.email : null);
  const lines = [access.filter(Boolean).join(' · '), address && formatSignInAddress(address)];
  return (
    <ListRow
      leading={<Avatar name={person.displayName} />}
      title={person.displayName}
      titleBadge={badge}
      subtitle={lines.filter(Boolean).join('\n')}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function StaffTab({ staffList }: { staffList: Schemas['StaffList'] }) {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const { shop, user } = useSession();
  const { members, invitations } = staffList;
  const isPaid = shop.planTier === 'pro';
  // Members are in order of joining, and after a downgrade the plan covers the earliest.
  const uncoveredMembers = members.filter(member => !member.isPrimaryOwner).slice(shop.staffLimit);

  function getBadge(member: Schemas['StaffMember']): BadgeProps | undefined {
    if (member.userId === user.id) return { label: t('staff.you'), tone: 'primary' };
    if (uncoveredMembers.includes(member)) return { label: t('staff.overLimit'), tone: 'warning' };
    return undefined;
  }

  if (countStaff(staffList) === 0) {
    return (
      <Card>
        <EmptyState
          icon="people-outline"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        >
          {!isPaid && (
            <Column align="center">
              <Badge label={t('staff.empty.needsPlan')} tone="primary" />
            </Column>
          )}
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      {isPaid && (
        <Card>
          <UsageMeter
            label={t('staff.usage')}
            usedCount={countStaff(staffList)}
            limit={shop.staffLimit}
          />
        </Card>
      )}
      <SectionTitle title={t('staff.members')} />
      <RowGroup>
        {members.map(member => (
          <PersonRow
            key={member.userId}
            person={member}
            badge={getBadge(member)}
            onPress={
              member.isPrimaryOwner || member.userId === user.id
                ? undefined
                : () => navigation.navigate('StaffForm', { member })
            }
          />
        ))}
      </RowGroup>
      {invitations.length > 0 && <SectionTitle title={t('staff.invitations')} />}
      <RowGroup>
        {invitations.map(invitation => (
          <PersonRow
            key={invitation.id}
            person={invitation}
            badge={{ label: t('staff.invited'), tone: 'info' }}
            onPress={() => navigation.navigate('StaffForm', { invitation })}
          />
        ))}
      </RowGroup>
    </>
  );
}
