import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Name, optionalText, QueryNumber, ScopeQuery } from './fields';
import { limits } from './limits';
import { Photo } from './photos';

export const Album = type({
  id: Id,
  title: 'string',
  classId: Id,
  className: 'string',
  photoCount: 'number',
  cover: Photo.or('null'),
  can: { edit: 'boolean' },
});
export type Album = typeof Album.infer;

export const albumEndpoints = defineEndpoints({
  'GET /api/albums': {
    summary: "The albums of the viewer's classes, newest first",
    query: ScopeQuery,
    reply: type({ items: Album.array() }),
  },
  'POST /api/albums': {
    summary: 'Create an album, under an id made by the caller',
    body: type({ id: Id, classId: Id, title: Name }),
    reply: Album,
  },
  'GET /api/albums/:albumId': {
    summary: 'An album and a page of its photos, newest first',
    query: type({ 'offset?': QueryNumber }),
    reply: type({ album: Album, items: Photo.array(), total: 'number' }),
  },
  'PATCH /api/albums/:albumId': { summary: 'Rename an album', body: type({ title: Name }), reply: Album },
  'DELETE /api/albums/:albumId': { summary: 'Delete an album. Stories keep their photos' },
  'POST /api/albums/:albumId/photos': {
    summary: "Add one's own uploaded photos",
    body: type({
      photos: type({ id: Id, 'description?': optionalText(limits.photoDescription) })
        .array()
        .atLeastLength(1)
        .atMostLength(limits.photosPerStory),
    }),
  },
  'DELETE /api/albums/:albumId/photos/:photoId': { summary: 'Take a photo out of an album' },
});
