import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { refreshMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Icon } from '@/ui/icons/Icon';
import { Row } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { toastError } from '@/ui/toast';
import { sponsorshipOptions } from './sponsorship';

export function SponsorshipRow() {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const district = useQuery('GET /api/district/sponsorship', {});
  const options = sponsorshipOptions();
  const value = district.data?.sponsorship;
  const title = t`Free translation and calendar sync for`;
  return (
    <>
      <Row
        icon="star-outline"
        title={title}
        detail={options.find((option) => option.value === value)?.label}
        end={<Icon name="chevron-right" />}
        onPress={() => setOpen(true)}
      />
      <Picker
        {...{ title, open, options, value }}
        onClose={() => setOpen(false)}
        onChange={(sponsorship) =>
          api('PUT /api/district/sponsorship', { body: { sponsorship } })
            .then(district.set)
            .then(refreshMe)
            .catch(toastError)
        }
      />
    </>
  );
}
