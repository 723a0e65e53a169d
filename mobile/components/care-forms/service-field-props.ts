import type { ServiceForm } from '@shanko/domain';
import type { Control } from 'react-hook-form';

import type { DraftValues } from '../../services/store/drafts';

export interface ServiceFieldProps {
  control: Control<DraftValues['service'], unknown, ServiceForm>;
}

export interface MedicineFieldProps extends ServiceFieldProps {
  /** The index of the medicine's row. */
  index: number;
}
