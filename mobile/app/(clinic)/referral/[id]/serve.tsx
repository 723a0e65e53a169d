import type { ReactElement } from 'react';

import { CareFormGate } from '../../../../components/care-forms/CareFormGate';
import { ServeForm } from '../../../../components/care-forms/ServeForm';

export default function ServeScreen(): ReactElement {
  return (
    <CareFormGate entity="service">
      {(setup) => <ServeForm key={setup.recordId} setup={setup} />}
    </CareFormGate>
  );
}
