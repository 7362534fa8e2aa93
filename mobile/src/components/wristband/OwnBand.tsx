import { ErrorNotice, Group, Notice, Section, WriteButton } from '@/components/common';
import type { Student } from '@/hooks/limits/ward';
import { useReportMissing } from '@/hooks/wristband/wristband';
import { confirm } from '@/store/dialog';
import { BandRow, isInUse } from './BandBadge';

/** A student's own band, which they can report but not change. */
export function OwnBand({ student: { id, wristband } }: { student: Student }) {
  const report = useReportMissing(id);

  async function reportMissing() {
    const agreed = await confirm({
      title: 'Lost your band?',
      message: 'We will tell your guardians and the school, so that they can stop it.',
      confirmLabel: 'Tell them',
    });
    if (agreed) report.mutate();
  }

  return (
    <Section title="Your wristband">
      <Group>
        <BandRow band={wristband} />
      </Group>
      <ErrorNotice error={report.error} />
      {wristband?.reported_missing ? (
        <Notice
          tone="success"
          title="Your guardians and the school have been told"
          message={
            wristband.status === 'active' && !wristband.needs_pin
              ? 'The band works until one of them stops it, so keep your PIN secret.'
              : undefined
          }
        />
      ) : (
        isInUse(wristband) && (
          <WriteButton
            compact
            variant="neutral"
            label="I lost my band"
            loading={report.isPending}
            onPress={reportMissing}
          />
        )
      )}
    </Section>
  );
}
