// Who is invited and who is active.
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {InviteSheet} from '~components/Access/InviteSheet';
import {JoinTeam} from '~components/Access/JoinTeam';
import {OwnerOnly} from '~components/Account/OwnerOnly';
import {
  Card,
  EmptyList,
  IconButton,
  ListRow,
  Pill,
  ScreenFrame,
  ThemedText,
} from '~components/Common';
import {useTeam} from '~hooks/account/useTeam';

const MemberRow = ({member, onInviteAgain, onRemove}) => {
  const isActive = member.status === 'active';
  return (
    <ListRow
      title={member.invitedEmail}
      subtitle={!isActive && 'Tap for a new code'}
      trailing={
        <Pill
          label={isActive ? 'Active' : 'Invited'}
          tone={isActive ? 'success' : 'warning'}
        />
      }
      onPress={isActive ? undefined : onInviteAgain}
      actions={
        <IconButton
          icon={Trash}
          label={`Remove ${member.invitedEmail}`}
          onPress={onRemove}
        />
      }
    />
  );
};

const TeamList = () => {
  const {members, invite, remove} = useTeam();
  const [inviting, setInviting] = useState(null);
  const inviteNew = () => setInviting({email: ''});
  return (
    <ScreenFrame
      title="Team"
      subtitle="Who shares your jobs"
      action={
        members.length > 0
          ? {icon: UserPlus, label: 'Invite someone', onPress: inviteNew}
          : undefined
      }>
      <Card rows={members.length > 0}>
        {members.length === 0 ? (
          <EmptyList
            icon={Users}
            title="Just you so far"
            text="Invite the people who work with you."
            action={{label: 'Invite someone', onPress: inviteNew}}
          />
        ) : (
          members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onInviteAgain={() => setInviting({email: member.invitedEmail})}
              onRemove={() => remove(member)}
            />
          ))
        )}
      </Card>
      <ThemedText variant="small" tone="muted">
        Members work on customers, jobs, quotes and invoices. Only you can
        change branding, bank details, materials, rates and the team.
      </ThemedText>
      {members.length === 0 && <JoinTeam />}
      {inviting && (
        <InviteSheet
          {...inviting}
          onInvite={invite}
          onClose={() => setInviting(null)}
        />
      )}
    </ScreenFrame>
  );
};

export const Team = () => (
  <OwnerOnly title="Team">
    <TeamList />
  </OwnerOnly>
);
