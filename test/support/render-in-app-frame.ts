import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppFrame } from '../../mobile/components/shell/AppFrame';

/** Resolves when the frame has loaded its fonts and language and has mounted `element`. */
export async function renderInAppFrame(element: ReactElement): Promise<void> {
  render(element, { wrapper: AppFrame });
  await screen.findByTestId('app-frame', {}, { timeout: 60_000 });
}
