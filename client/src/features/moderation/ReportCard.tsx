import type { Report, ReportKind, ReportOutcome } from '@classroom/contract/moderation';
import { t } from '@lingui/core/macro';
import { formatAgo } from '@/i18n/format';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Column, Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { UserText } from '@/ui/Text';
import { radius, space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { PhotoView } from '../photos/PhotoView';

const headings: Record<ReportKind, (author: string) => string> = {
  message: (author) => t`Message from ${author}`,
  comment: (author) => t`Comment by ${author}`,
  photo: (author) => t`Photo from ${author}`,
};

async function decide(reportId: string, outcome: ReportOutcome): Promise<void> {
  const question = { title: t`Remove this for everyone?`, action: t`Remove`, danger: true };
  if (outcome === 'removed' && !(await confirm(question))) return;
  await api('PUT /api/reports/:reportId/outcome', { params: { reportId }, body: { outcome } });
  await refresh('GET /api/reports');
}

export function ReportCard({ report, onAuthor }: { report: Report; onAuthor: () => void }) {
  const { id, author, text, photo, outcome } = report;
  const reporter = report.reporter.name;
  return (
    <Sheet role="article">
      <Row
        bold
        start={<AdultAvatar name={author.name} />}
        title={headings[report.kind](author.name)}
        detail={formatAgo(report.createdAt)}
        end={outcome && <Tag label={outcome === 'removed' ? t`Removed` : t`Kept`} />}
      />
      <Column gap="m" padded style={{ paddingTop: space.xs }}>
        {text !== '' && <UserText>{text}</UserText>}
        {photo && <PhotoView photo={photo} size="medium" whole style={{ height: 260, borderRadius: radius }} />}
        <Note tone="neutral" icon="flag-outline" title={t`Reported by ${reporter}`} text={report.reason || undefined} />
        <Inline wrap>
          {!outcome && (
            <>
              <Button
                label={t`Remove`}
                variant="danger"
                compact
                onPress={() => decide(id, 'removed').catch(toastError)}
              />
              <Button label={t`Keep`} variant="outlined" compact onPress={() => decide(id, 'kept').catch(toastError)} />
            </>
          )}
          <Button label={t`Author's account`} variant="text" compact onPress={onAuthor} />
        </Inline>
      </Column>
    </Sheet>
  );
}
