import type { SourceType } from '@shanko/domain';
import type { ReactElement } from 'react';

import { IconTile } from '../ui';

const SOURCE_APPEARANCE = {
  referral: { icon: 'inbox', tone: 'primary' },
  meeting: { icon: 'users', tone: 'escalated' },
} as const;

interface SourceIconProps {
  sourceType: SourceType;
  size?: 'small' | 'medium';
}

export function SourceIcon({ sourceType, size }: SourceIconProps): ReactElement {
  return <IconTile {...SOURCE_APPEARANCE[sourceType]} size={size} />;
}
