import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@/sync/useQuery';
import { Row } from '@/ui/Row';
import { engineNote } from './engineNote';

export function EngineRow() {
  const { t } = useLingui();
  const { data } = useQuery('GET /api/district/translation-engine');
  return <Row icon="translate" title={t`Translation`} detail={data && engineNote(data.host)} />;
}
