import { findById, getPreviousStepTime, isOpenStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useFormat } from '../../hooks/useFormat';
import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { listTimelineEvents, type TimelineEvent } from '../../services/referrals/timeline';
import { useTimeStore } from '../../stores/time-store';
import { REFERRAL_STATUS_APPEARANCE, SectionCard } from '../ui';
import { TimelineStep, type TimelineStepContent } from './TimelineStep';

export function TimelineCard({ detail }: { detail: ReferralDetail }): ReactElement {
  const { t } = useTranslation(['referral', 'common']);
  const { formatDayAndTime, formatTimeSince } = useFormat();
  const { session } = useClinicServices();
  const providers = useDirectory().data?.providers ?? [];
  const now = useTimeStore((state) => state.now);
  const { referral, mhv, services } = detail;

  function getEventTitle({ status, providerId }: TimelineEvent): string {
    if (providerId === session.provider.id) return t(`timeline.byYou.${status}`);
    const name = providerId && findById(providers, providerId)?.name;
    return name ? t(`timeline.byColleague.${status}`, { name }) : t(`common:status.${status}`);
  }

  function describeEvent(event: TimelineEvent): TimelineStepContent {
    const { icon, tone } = REFERRAL_STATUS_APPEARANCE[event.status];
    const title = getEventTitle(event);
    const time = formatDayAndTime(event.time, now);
    return event.applied
      ? { icon, tone, title, caption: time }
      : { icon, tone: 'neutral', title, caption: `${time} · ${t('unapplied.title')}` };
  }

  const steps: TimelineStepContent[] = [
    {
      icon: 'home',
      tone: 'success',
      title: t('timeline.referred', { name: mhv.name }),
      caption: formatDayAndTime(referral.createdAt, now),
    },
    ...listTimelineEvents(detail).map(describeEvent),
  ];
  if (isOpenStatus(referral.status)) {
    const timeSince = formatTimeSince(getPreviousStepTime(referral, services), now).toLowerCase();
    steps.push({
      ...REFERRAL_STATUS_APPEARANCE.pending,
      title: t(`timeline.waiting.${referral.status}.title`),
      caption: t(`timeline.waiting.${referral.status}.caption`, { timeSince }),
    });
  }

  return (
    <SectionCard title={t('timeline.title')}>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </SectionCard>
  );
}
