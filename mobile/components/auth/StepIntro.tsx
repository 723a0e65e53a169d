import type { ReactElement } from 'react';

import { Card, IconTile, Text, type IconName } from '../ui';

export function StepIntro({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Card className="mb-1 flex-row gap-3">
      <IconTile icon={icon} />
      <Text className="flex-1 self-center">{text}</Text>
    </Card>
  );
}
