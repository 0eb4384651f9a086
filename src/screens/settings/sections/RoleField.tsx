import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/schema';
import { PillField } from '@/components';
import { ROLES } from '@/domain/accounts';

/** The `role` field of a form, with what `selectedRole` allows under it. */
export function RoleField({ selectedRole }: { selectedRole: Role | undefined }) {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <PillField
      name="role"
      label={t('members.role')}
      options={ROLES.map((role) => ({ value: role, label: t(`common:role.${role}`) }))}
      hint={selectedRole && t(`roleDescriptions.${selectedRole}`)}
    />
  );
}
