import { DeviceMirror } from '@/features/calendarSync/DeviceMirror';
import { SidebarSwitcher } from '@/features/joining/ScopeSwitcher';
import { Alerts } from '@/features/notifications/Alerts';
import { ReceiptWatcher } from '@/features/premium/receipts';
import { Shell } from '@/shell/Shell';

export default function SignedInLayout() {
  return (
    <Shell
      switcher={<SidebarSwitcher />}
      unseen={
        <>
          <Alerts />
          <DeviceMirror />
          <ReceiptWatcher />
        </>
      }
    />
  );
}
