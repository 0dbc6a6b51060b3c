import type { Me } from '@classroom/contract/accounts';
import { sameLanguage } from '@classroom/contract/languages';
import type { WishlistItem } from '@classroom/contract/wishlist';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { refresh, useQuery } from '@/sync/useQuery';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Column, Inline } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Meter } from '@/ui/Meter';
import { Section } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import { toast, toastError } from '@/ui/toast';
import { useScope } from '../joining/scope';
import { PhotoView } from '../photos/PhotoView';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SignupsFrame } from '../signups/SignupsFrame';
import { type Shown, Translatable, TranslateList } from '../translation/Translatable';
import { ItemDialog } from './ItemDialog';

const reload = (): Promise<void> => refresh('GET /api/wishlist');

/** It takes more than is left, since what is left may change before the claim arrives. The server trims it. */
function ClaimDialog({ item, onClose }: { item: WishlistItem; onClose: () => void }) {
  const { t } = useLingui();
  const left = item.qtyNeeded - item.qtyClaimed;
  const form = useForm('POST /api/wishlist/:itemId/claims', {
    params: { itemId: item.id },
    initial: { id: newId(), qty: 1 },
    async onDone({ qty }): Promise<void> {
      toast(
        qty < form.values.qty
          ? t`Only ${qty} more needed, so you claimed ${qty}. Thank you!`
          : t`You claimed ${qty}. Thank you!`,
      );
      await reload();
      onClose();
    },
  });
  return (
    <FormDialog title={item.name} action={t`Claim`} form={form} onClose={onClose}>
      <Stepper
        label={t`How many will you bring?`}
        hint={t`Still needed: ${left}`}
        min={1}
        max={999}
        {...form.field('qty')}
      />
    </FormDialog>
  );
}

function ItemRow({ item, shown: { title: name, note } }: { item: WishlistItem; shown: Shown }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [open, setOpen] = useState<'photo' | 'claim' | 'edit'>();
  const close = () => setOpen(undefined);
  const { id, photo, qtyClaimed, qtyNeeded, claims, can } = item;
  const progress = t`${qtyClaimed} of ${qtyNeeded} claimed`;

  async function remove() {
    if (
      await confirm({
        title: t`Delete ${name}?`,
        message: claims.length > 0 ? t`Anyone who was still to bring it is told.` : undefined,
        action: t`Delete`,
        danger: true,
      })
    ) {
      await api('DELETE /api/wishlist/:itemId', { params: { itemId: id } }).then(reload);
    }
  }
  const cancel = (claimId: string) =>
    api('DELETE /api/claims/:claimId', { params: { claimId } }).then(reload, toastError);

  return (
    <View role="article" aria-label={name} style={styles.row}>
      {photo ? (
        <Touchable aria-label={t`Open the photo of ${name}`} onPress={() => setOpen('photo')} style={styles.picture}>
          <PhotoView photo={photo} size="small" style={styles.picture} />
        </Touchable>
      ) : (
        <View style={styles.picture}>
          <Icon name="gift-outline" size={28} color="primary" />
        </View>
      )}
      <Column gap="s" style={styles.fill}>
        <Inline>
          <View style={styles.fill}>
            <Text variant="strong">{name}</Text>
            {note && <Text variant="caption">{note}</Text>}
            <Text variant="caption">{progress}</Text>
          </View>
          {item.status === 'fulfilled' && <Tag label={t`Fulfilled`} tone="good" />}
          {can.claim && (
            <Button
              label={t`Claim`}
              aria-label={t`Claim ${name}`}
              variant="tonal"
              compact
              onPress={() => setOpen('claim')}
            />
          )}
          {can.edit && (
            <Menu
              label={t`Options for ${name}`}
              items={[
                { label: t`Edit`, icon: 'pencil-outline', onPress: () => setOpen('edit') },
                ...claims.map(({ id: claimId, name: parent }) => ({
                  label: t`Cancel the claim by ${parent}`,
                  icon: 'undo' as const,
                  onPress: () => cancel(claimId),
                })),
                { label: t`Delete`, icon: 'delete-outline', danger: true, onPress: () => remove().catch(toastError) },
              ]}
            />
          )}
        </Inline>
        <Meter label={progress} value={qtyClaimed / qtyNeeded} />
        {claims.map(({ id: claimId, name: parent, qty }) => (
          <Inline key={claimId} gap="xs">
            <Icon name="check" size={18} color="primary" />
            <Text variant="detail" style={styles.fill}>
              {can.edit ? `${parent} × ${qty}` : t`You're bringing ${qty}`}
            </Text>
            {!can.edit && (
              <Button
                label={t`Cancel`}
                aria-label={t`Cancel my claim on ${name}`}
                variant="text"
                compact
                onPress={() => cancel(claimId)}
              />
            )}
          </Inline>
        ))}
      </Column>
      {open === 'photo' && photo && <PhotoViewer photos={[photo]} start={0} onClose={close} />}
      {open === 'claim' && <ClaimDialog item={{ ...item, name }} onClose={close} />}
      {open === 'edit' && <ItemDialog item={item} onClose={close} />}
    </View>
  );
}

function ClassWishes({ id, name, wishes }: { id: string; name: string; wishes: WishlistItem[] }) {
  const { role, language } = useMe();
  const own = role === 'teacher';
  return (
    <Section title={name}>
      {!own && wishes.some(({ lang }) => !sameLanguage(lang, language)) && <TranslateList id={id} />}
      {wishes.map((item) => (
        <Translatable key={item.id} kind="wish" source={{ ...item, title: item.name, text: '' }} follows={id} own={own}>
          {(shown) => <ItemRow item={item} shown={shown} />}
        </Translatable>
      ))}
    </Section>
  );
}

/** The viewer's classes. One that a notification names comes first, and the switcher lets it through. */
function useClassesInOrder(): Me['classes'] {
  const { classes } = useMe();
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const { choices, current, choose } = useScope();
  const named = classes.find(({ id }) => id === classId);
  const reveal = useEffectEvent((id: string) => {
    if (current.key === '' || named?.children.some((child) => child.id === current.key)) return;
    choose(choices.some(({ key }) => key === id) ? id : '');
  });
  useEffect(() => {
    if (classId) reveal(classId);
  }, [classId]);
  return named ? [named, ...classes.filter((each) => each !== named)] : classes;
}

export function WishlistScreen() {
  const classes = useClassesInOrder();
  const { t } = useLingui();
  const { can } = useMe();
  const [adding, setAdding] = useState(false);
  const list = useQuery('GET /api/wishlist', { query: useScope().current.filter }, { staleOn: ['claims'] });
  return (
    <SignupsFrame
      path="/signups/wishlist"
      mainAction={can.post ? { label: t`Add an item`, icon: 'plus', onPress: () => setAdding(true) } : undefined}
    >
      <Loaded query={list}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              doodle="pencil"
              title={t`The wishlist is empty`}
              text={
                can.post
                  ? t`List the supplies that you need, and families claim them.`
                  : t`Supplies that the class needs will appear here.`
              }
            />
          ) : (
            classes.map(({ id, name }) => {
              const wishes = items.filter(({ classId }) => classId === id);
              return wishes.length > 0 && <ClassWishes key={id} {...{ id, name, wishes }} />;
            })
          )
        }
      </Loaded>
      {adding && <ItemDialog onClose={() => setAdding(false)} />}
    </SignupsFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.m, paddingHorizontal: space.l },
  picture: {
    width: 60,
    height: 60,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  fill: { flex: 1 },
}));
