import { Shell } from '@/shell/Shell';

export default function SignedInLayout() {
  return <Shell />;
}
