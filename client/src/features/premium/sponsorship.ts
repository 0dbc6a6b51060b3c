import type { Sponsorship } from '@classroom/contract/premium';
import { t } from '@lingui/core/macro';
import type { Option } from '@/ui/Select';

export function sponsorshipOptions(): Option<Sponsorship>[] {
  return [
    {
      value: 'everyone',
      label: t`Everyone`,
      detail: t`Recommended. US schools owe families language help free of charge.`,
    },
    { value: 'staff', label: t`Staff only`, detail: t`Families need a subscription of their own.` },
    { value: 'nobody', label: t`Nobody`, detail: t`Staff and families need a subscription of their own.` },
  ];
}
