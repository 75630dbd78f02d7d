import { ROLES, type Role } from '@tableside/core/roles';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Field } from '../../../components/Field';
import { ROLE_NAMES } from '../../role-names';

const DUTIES: Record<Role, string> = {
  admin: 'Menu, tables, staff and settings',
  manager: 'Dashboard, every service screen and stock',
  chef: 'Kitchen queue and selling out',
  waiter: 'Calls, serving and ordering for tables',
  cashier: 'Bills and payments',
  backoffice: 'Stock and purchases',
};

interface Props {
  kind: 'radio' | 'checkbox';
  chosen: readonly (Role | undefined)[];
  error?: string;
  onPress: (role: Role) => void;
}

export function RoleChoices({ kind, chosen, error, onPress }: Props) {
  const label = kind === 'radio' ? 'Role' : 'Roles';
  return (
    <Field label={label} error={error}>
      <View role={kind === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            kind={kind}
            label={ROLE_NAMES[role]}
            detail={DUTIES[role]}
            checked={chosen.includes(role)}
            onPress={() => onPress(role)}
          />
        ))}
      </View>
    </Field>
  );
}
