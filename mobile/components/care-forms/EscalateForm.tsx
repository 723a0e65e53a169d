import { zodResolver } from '@hookform/resolvers/zod';
import { escalationFormSchema } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CareFormSetup } from '../../services/care/open-care-form';
import { escalateReferral } from '../../services/referrals/referral-actions';
import {
  Chip,
  ChipGroup,
  Field,
  FormTextField,
  IconTile,
  ListCard,
  ListRow,
  SwitchRow,
} from '../ui';
import { CareFormScreen } from './CareFormScreen';
import { DiagnosisField } from './DiagnosisField';
import { FieldAnchor } from './FieldAnchor';
import { SentenceField } from './SentenceField';

export function EscalateForm({ setup }: { setup: CareFormSetup<'escalation'> }): ReactElement {
  const { t } = useTranslation(['careForms', 'common']);
  const form = useForm({
    defaultValues: setup.initialValues,
    resolver: zodResolver(escalationFormSchema),
    shouldFocusError: false,
  });
  const { control, setValue } = form;
  const [isEmergency, isTransportArranged] = useWatch({
    control,
    name: ['emergency', 'transportArranged'],
  });

  return (
    <CareFormScreen
      setup={setup}
      form={form}
      saveCare={escalateReferral}
      submitLabel={t(isEmergency ? 'escalation.submitEmergency' : 'escalation.submit')}
      submitVariant={isEmergency ? 'danger' : 'primary'}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="arrow-up-right" tone="escalated" />}
          title={setup.clinic.uhcName}
          subtitle={t('escalation.isFinal')}
        />
        <SwitchRow
          icon="alert-triangle"
          tone="danger"
          label={t('common:urgency.emergency')}
          hint={t('escalation.emergencyHint')}
          value={isEmergency}
          onChange={(value) => setValue('emergency', value)}
        />
      </ListCard>
      <Field label={t('escalation.transport')}>
        <ChipGroup label={t('escalation.transport')}>
          <Chip
            icon="check"
            label={t('escalation.yes')}
            selected={isTransportArranged}
            onPress={() => setValue('transportArranged', true)}
          />
          <Chip
            icon="x"
            label={t('escalation.no')}
            selected={!isTransportArranged}
            onPress={() => setValue('transportArranged', false)}
          />
        </ChipGroup>
      </Field>
      <FieldAnchor name="reason">
        <FormTextField control={control} name="reason" label={t('escalation.reason')} multiline />
      </FieldAnchor>
      <DiagnosisField
        control={control}
        name="provisionalDiagnosis"
        label={t('escalation.diagnosis')}
        referral={setup.detail.referral}
      />
      <SentenceField
        control={control}
        name="pretransferTreatment"
        diagnosisName="provisionalDiagnosis"
        historyField="treatment"
        label={t('common:optionalLabel', { label: t('escalation.treatment') })}
      />
    </CareFormScreen>
  );
}
