import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Slip, SlipField } from '../../services/slip/slip-content';
import { Card, DetailField, Icon, Text } from '../ui';

interface SlipCardProps {
  title?: string;
  fields: SlipField[];
  /** Puts one-line fields side by side. */
  hasColumns?: boolean;
}

function SlipCard({ title, fields, hasColumns = false }: SlipCardProps): ReactElement {
  return (
    <Card className="flex-row flex-wrap gap-y-2.5">
      {title ? (
        <Text role="heading" aria-level={2} variant="label" className="w-full">
          {title}
        </Text>
      ) : null}
      {fields.map(({ label, value }) => (
        <DetailField
          key={label}
          label={label}
          value={value}
          className={hasColumns && !value.includes('\n') ? 'w-1/2 pr-2' : 'w-full'}
        />
      ))}
    </Card>
  );
}

/** The slip as it is read on screen, in a clinic without a printer. */
export function SlipView({ slip }: { slip: Slip }): ReactElement {
  return (
    <>
      {slip.emergencyMark ? (
        <View className="flex-row items-center justify-center gap-2.5 rounded-card bg-danger p-3">
          <Icon name="alert-triangle" size={24} tone="inverse" />
          <Text variant="title" tone="inverse" className="shrink">
            {slip.emergencyMark}
          </Text>
        </View>
      ) : null}
      <SlipCard fields={slip.facilityFields} />
      <SlipCard fields={slip.patientFields} hasColumns />
      <SlipCard fields={slip.clinicalFields} />
      <SlipCard title={slip.vitalsTitle} fields={slip.vitalFields} hasColumns />
      <SlipCard fields={slip.transferFields} />
    </>
  );
}
