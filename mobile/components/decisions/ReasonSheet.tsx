import { zodResolver } from '@hookform/resolvers/zod';
import { reasonFormSchema } from '@shanko/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WriteErrorNotice } from '../sync/WriteErrorNotice';
import { Button, Chip, ChipGroup, FormTextField, Sheet } from '../ui';

interface ReasonFormProps {
  commonReasons: string[];
  submitLabel: string;
  /** Called with a valid, trimmed reason. */
  onSubmit: (reason: string) => void;
  /** The `error` of `useLocalWrite`. */
  error: unknown;
}

interface ReasonSheetProps extends ReasonFormProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Says what is being decided, above the form. */
  children?: ReactNode;
}

interface DraftProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
}

/** Asks why a referral is rejected or a meeting is disapproved. */
export function ReasonSheet({
  visible,
  title,
  onClose,
  children,
  ...formProps
}: ReasonSheetProps): ReactElement {
  // Outlives the form, so that closing the sheet by accident loses no text.
  const [draft, setDraft] = useState('');
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {children}
      <ReasonForm {...formProps} draft={draft} onChangeDraft={setDraft} />
    </Sheet>
  );
}

function ReasonForm({
  commonReasons,
  submitLabel,
  onSubmit,
  error,
  draft,
  onChangeDraft,
}: ReasonFormProps & DraftProps): ReactElement {
  const { t } = useTranslation('decisions');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: draft },
  });
  const reason = useWatch({ control, name: 'reason' }).trim();

  /** Replaces another common reason, and is appended to typed text. */
  function chooseReason(commonReason: string): void {
    if (reason.includes(commonReason)) return;
    const hasTypedText = reason !== '' && !commonReasons.includes(reason);
    const text = hasTypedText ? `${reason}; ${commonReason}` : commonReason;
    setValue('reason', text, { shouldValidate: true });
    onChangeDraft(text);
  }

  return (
    <>
      <ChipGroup label={t('commonReasons')}>
        {commonReasons.map((commonReason) => (
          <Chip
            key={commonReason}
            label={commonReason}
            selected={reason.includes(commonReason)}
            onPress={() => chooseReason(commonReason)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
        onChangeText={onChangeDraft}
      />
      <WriteErrorNotice error={error} />
      <Button
        variant="danger"
        label={submitLabel}
        onPress={handleSubmit((form) => onSubmit(form.reason))}
      />
    </>
  );
}
