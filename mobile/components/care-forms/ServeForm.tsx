import { zodResolver } from '@hookform/resolvers/zod';
import { createServiceFormSchema, type ServiceForm } from '@shanko/domain';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../hooks/useFormat';
import type { CareFormSetup } from '../../services/care/open-care-form';
import { servePatient } from '../../services/referrals/referral-actions';
import type { DraftValues } from '../../services/store/drafts';
import { useTimeStore } from '../../stores/time-store';
import { Deferred, FormTextField } from '../ui';
import { AgeField } from './AgeField';
import { CareFormScreen } from './CareFormScreen';
import { DiagnosisField } from './DiagnosisField';
import { FieldAnchor } from './FieldAnchor';
import { FollowUpField } from './FollowUpField';
import { MedicineList } from './MedicineList';
import { SentenceField } from './SentenceField';

export function ServeForm({ setup }: { setup: CareFormSetup<'service'> }): ReactElement {
  const { t } = useTranslation(['careForms', 'common']);
  const { formatDigits } = useFormat();
  const { initialValues, detail } = setup;
  const today = useTimeStore((state) => state.today);
  const schema = useMemo(
    () => createServiceFormSchema(today).extend({ prefilledAgeYears: z.number() }),
    [today],
  );
  const form = useForm<DraftValues['service'], unknown, ServiceForm>({
    defaultValues: { ...initialValues, ageYears: formatDigits(initialValues.ageYears) },
    resolver: zodResolver(schema),
    shouldFocusError: false,
  });
  const { control } = form;
  const diagnosisCode = useWatch({ control, name: 'diagnosisCode' });

  return (
    <CareFormScreen
      setup={setup}
      form={form}
      saveCare={(context, submission) =>
        servePatient(context, { ...submission, prefilledAgeYears: initialValues.prefilledAgeYears })
      }
      submitLabel={t('service.submit')}
    >
      <AgeField control={control} />
      <FieldAnchor name="complaint">
        <FormTextField
          control={control}
          name="complaint"
          label={t('service.complaint')}
          multiline
        />
      </FieldAnchor>
      <DiagnosisField
        control={control}
        name="diagnosisText"
        label={t('service.diagnosis')}
        referral={detail.referral}
        code={diagnosisCode}
        onCodeChange={(code) => form.setValue('diagnosisCode', code)}
      />
      <SentenceField
        control={control}
        name="treatment"
        diagnosisName="diagnosisText"
        historyField="treatment"
        label={t('service.treatment')}
      />
      <Deferred>
        <MedicineList control={control} />
        <SentenceField
          control={control}
          name="advice"
          diagnosisName="diagnosisText"
          historyField="advice"
          label={t('common:optionalLabel', { label: t('service.advice') })}
        />
        <FollowUpField control={control} />
      </Deferred>
    </CareFormScreen>
  );
}
