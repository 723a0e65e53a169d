import type { ReactElement } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { suggestSentences } from '../../services/care/suggestions';
import { FormTextField } from '../ui';
import { useCareFormContext } from './CareFormContext';
import { FieldAnchor } from './FieldAnchor';
import { SuggestionChips } from './SuggestionChips';

interface SentenceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  diagnosisName: FieldPath<Values>;
  historyField: 'treatment' | 'advice';
  label: string;
}

/** A text field that offers what this clinic wrote in it before for the same diagnosis. */
export function SentenceField<Values extends FieldValues, Output>({
  control,
  name,
  diagnosisName,
  historyField,
  label,
}: SentenceFieldProps<Values, Output>): ReactElement {
  const { history } = useCareFormContext();
  const { value, onChange } = useController({ control, name }).field;
  const diagnosis = useWatch({ control, name: diagnosisName });
  const suggestions = suggestSentences(history, historyField, {
    diagnosis,
    typedText: value ?? '',
  });
  return (
    <FieldAnchor name={name}>
      <FormTextField control={control} name={name} label={label} multiline />
      <SuggestionChips fieldLabel={label} suggestions={suggestions} onChoose={onChange} />
    </FieldAnchor>
  );
}
