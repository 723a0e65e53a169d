import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../../lib/theme/tokens';
import { Divider } from './Divider';

/** One card with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card bg-card py-1" style={shadows.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-3.5" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps each row of a virtualized list so that together they look like a ListCard. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const topClass = isFirst ? 'rounded-t-card pt-1' : '';
  // Rows overlap by a pixel, so that FlashList's rounded offsets leave no gap in the card.
  const bottomClass = isLast ? 'rounded-b-card pb-1' : '-mb-px pb-px';
  return (
    <View className={`bg-card ${topClass} ${bottomClass}`}>
      {!isFirst && <Divider className="mx-3.5" />}
      {children}
    </View>
  );
}
