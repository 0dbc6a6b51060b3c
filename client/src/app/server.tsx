export { ServerScreen as default } from '@/features/servers/ServerScreen';
