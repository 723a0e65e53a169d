import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { PatientDemographics } from '../referrals/PatientCaptions';
import { Text } from '../ui';

export interface DecisionSheetProps {
  detail: ReferralDetail;
  visible: boolean;
  onClose: () => void;
}

interface DecisionSummaryProps {
  patient: Patient;
  warning: string;
}

export function DecisionSummary({ patient, warning }: DecisionSummaryProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text bold className="shrink">
          {patient.name}
        </Text>
        <PatientDemographics patient={patient} />
      </View>
      <Text variant="caption" tone="neutral">
        {warning}
      </Text>
    </View>
  );
}
