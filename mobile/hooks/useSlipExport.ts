import { useMutation, useQueryClient } from '@tanstack/react-query';

import { loadPrintFonts, printHtml, shareHtmlAsPdf } from '../lib/platform/print';
import type { Slip } from '../services/slip/slip-content';
import { renderSlipHtml } from '../services/slip/slip-html';

const MUTATION_KEY = ['slip-export'];

type ExportMethod = 'print' | 'share';

interface SlipExport {
  /** Ignored while any export is running, because expo-print hangs on parallel calls. */
  startExport(method: ExportMethod): void;
  runningMethod: ExportMethod | null;
  failedMethod: ExportMethod | null;
}

async function exportSlip(slip: Slip, method: ExportMethod): Promise<void> {
  const html = renderSlipHtml(slip, await loadPrintFonts());
  if (method === 'print') return printHtml(html);
  return shareHtmlAsPdf(html, `referral-slip-${slip.number.value.replace(/\W/g, '-')}.pdf`);
}

export function useSlipExport(slip: Slip): SlipExport {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (method: ExportMethod) => exportSlip(slip, method),
  });
  return {
    startExport(method) {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(method);
    },
    runningMethod: mutation.isPending ? mutation.variables : null,
    failedMethod: mutation.isError ? mutation.variables : null,
  };
}
