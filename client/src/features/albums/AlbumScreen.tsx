import type { Album } from '@classroom/contract/albums';
import { limits } from '@classroom/contract/limits';
import type { Photo } from '@classroom/contract/photos';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api } from '@/sync/api';
import { discardUnsent, enqueue, retryUnsent, useOutbox } from '@/sync/outbox';
import { refresh, usePagedQuery } from '@/sync/useQuery';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Grid } from '@/ui/Grid';
import { Loaded } from '@/ui/Loaded';
import { Menu } from '@/ui/Menu';
import { Note } from '@/ui/Note';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';
import { toastError } from '@/ui/toast';
import { unsentStatus } from '@/ui/unsentStatus';
import { NoPhotosNote } from '../photoConsent/NoPhotosNote';
import { PhotoView } from '../photos/PhotoView';
import { PhotoViewer } from '../photos/PhotoViewer';
import { usePhotoPicker } from '../photos/usePhotoPicker';

const reload = (): Promise<void> => refresh('GET /api/albums', 'GET /api/albums/:albumId');

function RenameDialog({ album: { id, title }, onClose }: { album: Album; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('PATCH /api/albums/:albumId', {
    params: { albumId: id },
    initial: { title },
    onDone: () => reload().then(onClose),
  });
  return (
    <FormDialog title={t`Rename album`} action={t`Save`} form={form} onClose={onClose}>
      <TextField label={t`Title`} autoFocus {...form.text('title')} />
    </FormDialog>
  );
}

function Uploads({ albumId }: { albumId: string }) {
  const { t } = useLingui();
  const waiting = useOutbox('albumPhoto').filter(({ content }) => content.albumId === albumId);
  const failed = waiting.find(({ status }) => status === 'failed');
  const shown = failed ?? waiting[0];
  if (!shown) return null;
  const { label, reason } = unsentStatus(shown);
  return (
    <Note
      tone={failed ? 'error' : 'waiting'}
      icon="clock-outline"
      title={`${plural(waiting.length, { one: '# photo', other: '# photos' })} · ${label}`}
      text={reason}
    >
      {failed && <Button label={t`Retry`} compact onPress={() => retryUnsent(failed.id).catch(toastError)} />}
      {failed && (
        <Button
          label={t`Discard`}
          variant="outlined"
          compact
          onPress={() => discardUnsent(failed.id).catch(toastError)}
        />
      )}
    </Note>
  );
}

export function AlbumScreen() {
  const { t } = useLingui();
  const params = { albumId: useLocalSearchParams<{ id: string }>().id };
  const query = usePagedQuery('GET /api/albums/:albumId', { params }, { staleOn: ['albums'] });
  const album = query.data?.album;
  const [opened, setOpened] = useState<number>();
  const [renaming, setRenaming] = useState(false);
  const picker = usePhotoPicker({
    limit: limits.photosPerStory,
    count: 0,
    onPhoto: (id) => album && enqueue('albumPhoto', { ...params, classId: album.classId }, [{ id }]).catch(toastError),
  });

  async function deleteAlbum() {
    if (
      !(await confirm({
        title: t`Delete this album?`,
        message: t`Photos that are also in a story stay there. The others are deleted.`,
        action: t`Delete`,
        danger: true,
      }))
    )
      return;
    await api('DELETE /api/albums/:albumId', { params });
    router.dismissTo('/albums');
  }

  async function removePhoto({ id: photoId }: Photo) {
    setOpened(undefined);
    if (!(await confirm({ title: t`Take this photo out of the album?`, action: t`Remove`, danger: true }))) return;
    await api('DELETE /api/albums/:albumId/photos/:photoId', { params: { ...params, photoId } });
    await reload();
  }

  const edits = album?.can.edit;
  const tools = (
    <>
      <IconButton icon="camera-outline" label={t`Camera`} onPress={picker.openCamera} />
      <Menu
        label={t`Album options`}
        items={[
          { label: t`Rename`, icon: 'pencil-outline', onPress: () => setRenaming(true) },
          { label: t`Delete`, icon: 'delete-outline', danger: true, onPress: () => deleteAlbum().catch(toastError) },
        ]}
      />
    </>
  );
  return (
    <Screen
      title={album?.title ?? t`Album`}
      subtitle={album?.className}
      back="/albums"
      wide
      actions={edits && tools}
      mainAction={edits ? { label: t`Add photos`, icon: 'plus', onPress: picker.openGallery } : undefined}
    >
      {edits && <NoPhotosNote inset classIds={[album.classId]} />}
      <Uploads albumId={params.albumId} />
      {picker.error && <Note tone="error" text={picker.error} />}
      <Loaded query={{ ...query, data: query.items }}>
        {(photos) => (
          <>
            {photos.length === 0 && <EmptyState doodle="kite" title={t`No photos yet`} />}
            <Grid minWidth={116} gap={2}>
              {photos.map((photo, index) => (
                <Touchable
                  key={photo.id}
                  aria-label={photo.description || t`Open photo`}
                  onPress={() => setOpened(index)}
                >
                  <PhotoView photo={photo} size="small" style={{ aspectRatio: 1 }} />
                </Touchable>
              ))}
            </Grid>
            {query.hasMore && (
              <Button label={t`Load more`} variant="tonal" busy={query.isLoadingMore} onPress={query.loadMore} />
            )}
            {opened !== undefined && (
              <PhotoViewer
                photos={photos}
                start={opened}
                onClose={() => setOpened(undefined)}
                onRemove={edits ? (photo) => removePhoto(photo).catch(toastError) : undefined}
              />
            )}
          </>
        )}
      </Loaded>
      {renaming && album && <RenameDialog album={album} onClose={() => setRenaming(false)} />}
      {picker.overlays}
    </Screen>
  );
}
