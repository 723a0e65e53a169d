import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { Avatar } from './Avatar';
import { CallButton } from './CallButton';
import { Text } from './Text';

interface ContactHeaderProps {
  name: string;
  /** Adds a call button. */
  phone?: string | null;
  tone?: Tone;
  /** Lines under the name. */
  children: ReactNode;
}

/** The first row of a card about a person. */
export function ContactHeader({ name, phone, tone, children }: ContactHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={name} tone={tone} />
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        {children}
      </View>
      {phone ? <CallButton name={name} phone={phone} /> : null}
    </View>
  );
}
