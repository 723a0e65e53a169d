import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useCareWrite, type SaveCare } from '../../hooks/useCareWrite';
import { useDraft } from '../../hooks/useDraft';
import { showToast } from '../../lib/toast';
import type { CareFormSetup } from '../../services/care/open-care-form';
import type { DraftEntity, DraftValues } from '../../services/store/drafts';
import type { SubmitOutcome } from '../../services/sync/submit-change';
import { openSyncStatus } from '../sync/navigation';
import { WriteErrorNotice } from '../sync/WriteErrorNotice';
import { Button, Screen } from '../ui';
import { CareFormContext } from './CareFormContext';
import { CareFormHeader } from './CareFormHeader';
import { createFieldScroller } from './field-scroller';
import { returnToReferral } from './navigation';

interface CareFormScreenProps<Entity extends DraftEntity, Output> {
  setup: CareFormSetup<Entity>;
  form: UseFormReturn<DraftValues[Entity], unknown, Output>;
  saveCare: SaveCare<Output>;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  children: ReactNode;
}

/** What the Serve and Escalate forms share: the header, the draft, validation and saving. */
export function CareFormScreen<Entity extends DraftEntity, Output>({
  setup,
  form,
  saveCare,
  submitLabel,
  submitVariant,
  children,
}: CareFormScreenProps<Entity, Output>): ReactElement {
  const { t } = useTranslation('careForms');
  const { recordId, history, detail } = setup;
  const entity: DraftEntity = setup.draftKey.entity;
  const referralId = detail.referral.id;
  const draftStatus = useDraft(setup, form.subscribe);
  const write = useCareWrite(saveCare);
  const [scroller] = useState(createFieldScroller);
  const contextValue = useMemo(() => ({ history, scroller }), [history, scroller]);

  const { control, getFieldState } = form;
  const { submitCount } = useFormState({ control });

  // An effect, so that the error texts are laid out before the scroll.
  useEffect(() => {
    void scroller.scrollToFirstMatch(
      (name) => getFieldState(name as Path<DraftValues[Entity]>).invalid,
    );
  }, [getFieldState, scroller, submitCount]);

  function closeForm(outcome: SubmitOutcome): void {
    returnToReferral(referralId);
    showToast(
      outcome === 'applied'
        ? { title: t(`${entity}.saved`) }
        : {
            tone: 'warning',
            title: t('conflict.title'),
            text: t('conflict.text'),
            onPress: openSyncStatus,
          },
    );
  }

  function submitForm(): void {
    // The keyboard would cover the chips that can fill a field with an error.
    Keyboard.dismiss();
    void form.handleSubmit((values) =>
      write.submit({ id: recordId, referralId, form: values }, closeForm),
    )();
  }

  return (
    <Screen
      scrollRef={(scrollView) => scroller.setScrollView(scrollView)}
      header={
        <CareFormHeader
          title={t(`${entity}.title`)}
          patient={detail.patient}
          draftStatus={draftStatus}
        />
      }
      footer={
        <>
          <WriteErrorNotice error={write.error} />
          <Button variant={submitVariant} label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <View ref={(view) => scroller.setContentView(view)} collapsable={false} className="gap-4">
        <CareFormContext value={contextValue}>{children}</CareFormContext>
      </View>
    </Screen>
  );
}
