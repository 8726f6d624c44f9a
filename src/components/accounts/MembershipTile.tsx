import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import type { Role } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  resident: House,
  owner: House,
  manager: Briefcase,
  guard: Shield,
  accountant: Calculator,
  technician: Wrench,
};

export function MembershipTile({ role, isSelected }: { role: Role; isSelected: boolean }) {
  return (
    <View
      className={mergeClasses(
        'size-10 items-center justify-center rounded-xl',
        isSelected ? 'bg-foreground' : 'bg-inset',
      )}
    >
      <Icon icon={ROLE_ICONS[role]} color={isSelected ? 'background' : 'foreground'} />
    </View>
  );
}
