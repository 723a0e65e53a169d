import { toAsciiDigits } from '@shanko/domain';
import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../ui';

interface OptionChipsProps {
  /** With ASCII digits. They are shown in the digits of the current language. */
  options: string[];
  value: string;
  onChoose: (option: string) => void;
}

export function OptionChips({ options, value, onChoose }: OptionChipsProps): ReactElement[] {
  const { formatDigits } = useFormat();
  return [...new Set(options)].map((option) => (
    <Chip
      key={option}
      label={formatDigits(option)}
      selected={option === toAsciiDigits(value)}
      onPress={() => onChoose(formatDigits(option))}
    />
  ));
}
