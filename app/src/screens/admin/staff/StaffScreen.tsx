import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SearchedRows } from '../../../components/SearchedRows';
import { QueryState } from '../../../components/States';
import { useServerInfo } from '../../../services/reads';
import { useStaff } from '../../../services/staff';
import { roleList } from '../../role-names';
import { DeviceLinkDialog } from './DeviceLinkDialog';
import { InviteDialog } from './InviteDialog';
import { peopleOf, type Person } from './people';
import { PositionDialog } from './PositionDialog';

export function StaffScreen() {
  const query = useStaff();
  const offersLinks = useServerInfo().data?.sendsMail === false;
  const [inviting, setInviting] = useState(false);
  const [edited, setEdited] = useState<Person>();
  const [linked, setLinked] = useState<Person>();

  const drawPerson = (person: Person) => (
    <Row
      key={person.userId}
      title={person.name}
      detail={roleList(person.roles)}
    >
      {!person.active && (
        <Badge tone="neutral" icon={UserX} label="Deactivated" />
      )}
      {person.active && !person.accepted && (
        <Badge tone="warning" icon={Clock} label="Invited" />
      )}
      {offersLinks && person.active && person.accepted && (
        <IconButton
          icon={QrCode}
          label={`Sign in a device as ${person.name}`}
          onPress={() => setLinked(person)}
        />
      )}
      <IconButton
        icon={Pencil}
        label={`Edit ${person.name}`}
        onPress={() => setEdited(person)}
      />
    </Row>
  );

  return (
    <Page
      title="Staff"
      actions={
        <Button icon={Plus} label="Invite" onPress={() => setInviting(true)} />
      }
    >
      <QueryState query={query}>
        {(staff) => (
          <SearchedRows
            label="Search staff"
            records={peopleOf(staff)}
            textOf={({ name, roles }) => `${name} ${roleList(roles)}`}
          >
            {drawPerson}
          </SearchedRows>
        )}
      </QueryState>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
      {edited && (
        <PositionDialog person={edited} onClose={() => setEdited(undefined)} />
      )}
      {linked && (
        <DeviceLinkDialog
          person={linked}
          onClose={() => setLinked(undefined)}
        />
      )}
    </Page>
  );
}
