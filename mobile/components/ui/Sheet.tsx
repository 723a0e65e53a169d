import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../../lib/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 160;

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /**
   * Mounted only while the sheet is visible. Keep an input's state inside these children: state
   * passed through the portal arrives a render late, which breaks Bangla keyboard composition.
   */
  children: ReactNode;
}

export function Sheet({ visible, ...modalProps }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Portal>
      <SheetModal {...modalProps} />
    </Portal>
  );
}

function SheetModal({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('dismiss')}
      style={styles.wrapper}
      contentContainerStyle={[styles.container, { transform: [{ translateY }] }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="shrink rounded-t-sheet bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
          <Text role="heading" aria-level={2} variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="x"
            variant="tinted"
            tone="neutral"
            label={t('close')}
            onPress={onClose}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The panel pads for the bottom inset itself, so that its fill reaches the screen's edge.
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 24 },
  container: {
    maxHeight: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
