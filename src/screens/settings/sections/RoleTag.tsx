import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/schema';
import { Tag, type IconName } from '@/components';
import type { Tone } from '@/theme';

export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  admin: { icon: 'shield-account-outline', tone: 'accent' },
  editor: { icon: 'pencil-outline', tone: 'info' },
  viewer: { icon: 'eye-outline', tone: 'secondary' },
};

export function RoleTag({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Tag label={t(`role.${role}`)} {...ROLE_STYLES[role]} />;
}
