import type { Referral } from '@shanko/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiagnosisSearch } from '../../hooks/useDiagnosisSearch';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { rankDiagnoses, suggestDiagnoses } from '../../services/care/suggestions';
import { useSyncStore } from '../../stores/sync-store';
import { IconButton, StatusPill, TextField } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { DiagnosisResults } from './DiagnosisResults';
import { FieldAnchor } from './FieldAnchor';
import { SuggestionChips } from './SuggestionChips';

interface DiagnosisFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  referral: Referral;
  /** The ICD-11 code of the chosen search result, for a form that stores it. */
  code?: string | null;
  onCodeChange?: (code: string | null) => void;
}

/** Always a free text field. While the phone is online, typing in it also searches ICD-11. */
export function DiagnosisField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  referral,
  code,
  onCodeChange,
}: DiagnosisFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('careForms');
  const { history, scroller } = useCareFormContext();
  const isOnline = useSyncStore((state) => state.isOnline);
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error);
  const rankedDiagnoses = useMemo(() => rankDiagnoses(history, referral), [history, referral]);
  const [searchQuery, setSearchQuery] = useState('');
  const { status, results } = useDiagnosisSearch(isOnline ? searchQuery : '');

  function editText(typedText: string): void {
    onCodeChange?.(null);
    onChange(typedText);
    setSearchQuery(typedText.trim());
  }

  function chooseDiagnosis(title: string, chosenCode: string | null = null): void {
    Keyboard.dismiss();
    onChange(title);
    onCodeChange?.(chosenCode);
    setSearchQuery('');
  }

  return (
    <FieldAnchor name={name}>
      <TextField
        label={label}
        value={text}
        error={error}
        hint={status === 'idle' ? undefined : t(`diagnosis.${status}`)}
        placeholder={t(isOnline ? 'diagnosis.searchPlaceholder' : 'diagnosis.textPlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        icon={isOnline && !code ? 'search' : undefined}
        leading={code ? <StatusPill tone="primary" label={code} /> : null}
        trailing={
          text !== '' && (
            <IconButton
              variant="plain"
              tone="neutral"
              icon="x-circle"
              label={t('diagnosis.clear')}
              onPress={() => editText('')}
            />
          )
        }
        onChangeText={editText}
        // Leaves room for the results between the field and the keyboard.
        onFocus={() => void scroller.scrollToField(name)}
      />
      {results.length > 0 && (
        <DiagnosisResults
          results={results}
          onChoose={(diagnosis) => chooseDiagnosis(diagnosis.title, diagnosis.code)}
          onDismiss={() => chooseDiagnosis(text)}
        />
      )}
      {results.length === 0 && !code && (
        <SuggestionChips
          fieldLabel={label}
          suggestions={suggestDiagnoses(rankedDiagnoses, text)}
          onChoose={chooseDiagnosis}
        />
      )}
    </FieldAnchor>
  );
}
