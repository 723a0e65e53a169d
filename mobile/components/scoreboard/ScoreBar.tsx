import type { MhvScore } from '@shanko/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const DIRECTION_CLASSES = {
  horizontal: 'h-2 flex-row rounded-full',
  vertical: 'h-20 w-5 flex-col-reverse rounded-md',
};

interface ScoreBarProps {
  score: MhvScore;
  /** The score that fills the bar. */
  maxScore: number;
  direction?: keyof typeof DIRECTION_CLASSES;
}

/** Referral points in blue and meeting points in green, the colours of ScoreFigures. */
export function ScoreBar({
  score: { referralPoints, meetingPoints, score },
  maxScore,
  direction = 'horizontal',
}: ScoreBarProps): ReactElement {
  const hasBothParts = referralPoints > 0 && meetingPoints > 0;
  return (
    <View aria-hidden className={`overflow-hidden bg-neutral-tint ${DIRECTION_CLASSES[direction]}`}>
      <View className="bg-primary" style={{ flexGrow: referralPoints }} />
      {hasBothParts && <View className="basis-0.5 bg-card" />}
      <View className="bg-success" style={{ flexGrow: meetingPoints }} />
      <View style={{ flexGrow: maxScore - score }} />
    </View>
  );
}
