import type { Album } from '@classroom/contract/albums';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '@/device/ids';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Board } from '@/ui/Board';
import { EmptyState } from '@/ui/EmptyState';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Grid } from '@/ui/Grid';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';
import { radius, space } from '@/ui/theme/metrics';
import { ClassChoice, useLikelyClassIds } from '../joining/ClassChoice';
import { ScopeChips } from '../joining/ScopeSwitcher';
import { useScope } from '../joining/scope';
import { PhotoView } from '../photos/PhotoView';

function NewAlbumDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/albums', {
    initial: { id: newId(), title: '', classId: useLikelyClassIds()[0] ?? '' },
    onDone({ id }) {
      onClose();
      router.push(`/albums/${id}`);
    },
  });
  const { value, onChange, error } = form.field('classId');
  return (
    <FormDialog title={t`New album`} action={t`Create album`} form={form} onClose={onClose}>
      <TextField label={t`Title`} autoFocus {...form.text('title')} />
      <ClassChoice label={t`Class`} single value={[value]} onChange={([id = '']) => onChange(id)} error={error} />
    </FormDialog>
  );
}

function Cover({ album: { id, title, cover, className, photoCount } }: { album: Album }) {
  return (
    <Touchable href={`/albums/${id}`} style={styles.album}>
      <View aria-hidden>
        {cover ? (
          <PhotoView photo={cover} size="small" style={styles.cover} />
        ) : (
          <Board style={styles.cover}>
            <Icon name="image-outline" size={40} />
          </Board>
        )}
      </View>
      <Text variant="strong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption">{`${plural(photoCount, { one: '# photo', other: '# photos' })} · ${className}`}</Text>
    </Touchable>
  );
}

export function AlbumsScreen() {
  const { t } = useLingui();
  const { can } = useMe();
  const [creating, setCreating] = useState(false);
  const albums = useQuery('GET /api/albums', { query: useScope().current.filter }, { staleOn: ['albums'] });
  return (
    <Screen
      title={t`Albums`}
      wide
      toolbar={<ScopeChips />}
      mainAction={can.post ? { label: t`New album`, icon: 'plus', onPress: () => setCreating(true) } : undefined}
    >
      <Loaded query={albums}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              doodle="kite"
              title={t`No albums yet`}
              text={
                can.post
                  ? t`Gather a trip's or a project's photos in one place.`
                  : t`The teacher's photo albums will appear here.`
              }
            />
          ) : (
            <Grid minWidth={156} gap={space.l}>
              {items.map((album) => (
                <Cover key={album.id} album={album} />
              ))}
            </Grid>
          )
        }
      </Loaded>
      {creating && <NewAlbumDialog onClose={() => setCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  album: { paddingBottom: space.xs },
  cover: { aspectRatio: 1, borderRadius: radius, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: space.s },
});
