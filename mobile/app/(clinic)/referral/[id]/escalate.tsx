import type { ReactElement } from 'react';

import { CareFormGate } from '../../../../components/care-forms/CareFormGate';
import { EscalateForm } from '../../../../components/care-forms/EscalateForm';

export default function EscalateScreen(): ReactElement {
  return (
    <CareFormGate entity="escalation">
      {(setup) => <EscalateForm key={setup.recordId} setup={setup} />}
    </CareFormGate>
  );
}
