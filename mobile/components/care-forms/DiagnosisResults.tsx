import type { Diagnosis } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListCard, ListRow, StatusPill } from '../ui';

interface DiagnosisResultsProps {
  results: Diagnosis[];
  onChoose: (diagnosis: Diagnosis) => void;
  onDismiss: () => void;
}

export function DiagnosisResults({
  results,
  onChoose,
  onDismiss,
}: DiagnosisResultsProps): ReactElement {
  const { t } = useTranslation('careForms');
  return (
    <View role="group" aria-label={t('diagnosis.results')}>
      <ListCard>
        {results.map((diagnosis) => (
          <ListRow
            key={diagnosis.code}
            title={diagnosis.title}
            trailing={<StatusPill tone="primary" label={diagnosis.code} />}
            onPress={() => onChoose(diagnosis)}
          />
        ))}
        <Button variant="link" label={t('diagnosis.keepText')} onPress={onDismiss} />
      </ListCard>
    </View>
  );
}
