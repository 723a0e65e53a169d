import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useCareFormContext } from './CareFormContext';

interface FieldAnchorProps {
  name: string;
  children: ReactNode;
}

/** Marks the position that the form scrolls to for the field `name`. */
export function FieldAnchor({ name, children }: FieldAnchorProps): ReactElement {
  const { scroller } = useCareFormContext();
  return (
    <View ref={(view) => scroller.setFieldView(name, view)} collapsable={false} className="gap-2">
      {children}
    </View>
  );
}
