import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { useIsFlush } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { ScopeChips } from '../joining/ScopeSwitcher';

type Props = Pick<ComponentProps<typeof Screen>, 'mainAction' | 'children'> & {
  path: '/signups' | '/signups/wishlist';
};

/** The two ways to help a class, under one tab. */
export function SignupsFrame({ path, children, mainAction }: Props) {
  const { t } = useLingui();
  return (
    <Screen title={t`Sign-ups`} toolbar={<ScopeChips />} mainAction={mainAction}>
      <Column style={useIsFlush() && { paddingHorizontal: space.l, marginBottom: -space.s }}>
        <Segmented
          label={t`Sign-ups`}
          options={[
            { value: '/signups', label: t`Volunteer` },
            { value: '/signups/wishlist', label: t`Wishlist` },
          ]}
          value={path}
          onChange={(next) => router.replace(next)}
        />
      </Column>
      {children}
    </Screen>
  );
}
