import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { SCREEN_PADDING } from '../../lib/theme/tokens';
import { Chip } from './Chip';

const TAB_GAP = 8;

export interface PillTab<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface PillTabsProps<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  tabs: readonly PillTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Extends over the screen's side padding, so that the tabs scroll from edge to edge. */
export function PillTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: PillTabsProps<Value>): ReactElement {
  const { formatNumber } = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});

  const selectedIndex = tabs.findIndex((tab) => tab.value === value);
  const selectedStart = tabs
    .slice(0, selectedIndex)
    .reduce((offset, tab) => offset + (tabWidths[tab.value] ?? 0) + TAB_GAP, SCREEN_PADDING);
  const centeredOffset = Math.max(0, selectedStart + ((tabWidths[value] ?? 0) - viewportWidth) / 2);

  useEffect(() => {
    if (viewportWidth > 0) scrollRef.current?.scrollTo({ x: centeredOffset });
  }, [centeredOffset, viewportWidth, value]);

  // Memoized, because a changed count changes a width, and that renders this component again.
  const chips = useMemo(
    () =>
      tabs.map((tab) => (
        <Chip
          key={tab.value}
          role="tab"
          label={tab.count === undefined ? tab.label : `${tab.label} ${formatNumber(tab.count)}`}
          selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabWidths((widths) => ({ ...widths, [tab.value]: layout.width }))
          }
        />
      )),
    [formatNumber, onChange, tabs, value],
  );

  return (
    <View className="-mx-4" onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} className="flex-row px-4" style={{ gap: TAB_GAP }}>
          {chips}
        </View>
      </ScrollView>
    </View>
  );
}
