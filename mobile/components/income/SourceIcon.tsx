import type { SourceType } from '@shanko/domain';
import type { ReactElement } from 'react';

import { IconTile } from '../ui';

const SOURCE_APPEARANCE = {
  referral: { icon: 'inbox', tone: 'primary' },
  meeting: { icon: 'users', tone: 'escalated' },
} as const;

export function SourceIcon({ sourceType }: { sourceType: SourceType }): ReactElement {
  return <IconTile {...SOURCE_APPEARANCE[sourceType]} size="small" />;
}
