import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown under the text. */
  children?: ReactNode;
}

/** Built on Paper's Modal, because Paper's Dialog gives its backdrop a fixed English name. */
export function ConfirmDialog({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('dismiss')}
        contentContainerStyle={styles.container}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="shrink rounded-sheet bg-card"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2 px-5 pb-3 pt-5"
          >
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text tone="neutral">{text}</Text>
            {children}
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              loading={loading}
              onPress={onConfirm}
              className="mt-3"
            />
            <Button variant="link" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '90%', marginHorizontal: 24, borderRadius: radii.sheet },
});
