import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ContentTone } from './tones';

const CONTENT_CLASS = 'min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  title: string;
  titleTone?: ContentTone;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  /** A button at the end of the row, kept outside the row's own press target. */
  control?: ReactNode;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text bold tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View className="max-w-[45%] items-end">{trailing}</View> : null}
      {onPress && !trailing && !control && <Icon name="chevron-right" tone="neutral" />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`active:opacity-60 ${CONTENT_CLASS}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {control ? <View className="pr-3.5">{control}</View> : null}
    </View>
  );
}
