export { AlbumsScreen as default } from '@/features/albums/AlbumsScreen';
