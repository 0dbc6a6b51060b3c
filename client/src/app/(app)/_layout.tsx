import { SidebarSwitcher } from '@/features/joining/ScopeSwitcher';
import { Shell } from '@/shell/Shell';

export default function SignedIn() {
  return <Shell switcher={<SidebarSwitcher />} />;
}
