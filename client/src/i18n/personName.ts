import { FORMER_MEMBER } from '@classroom/contract/formerMember';
import { t } from '@lingui/core/macro';

/** For the name of someone who may have deleted their account since. */
export function personName(name: string): string {
  return name === FORMER_MEMBER ? t`Former member` : name;
}
