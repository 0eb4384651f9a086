import type { PdfViewerProps } from '@/platform/types';

export function FramePdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return (
    <iframe
      title={accessibilityLabel}
      src={`${uri}#toolbar=0&navpanes=0&view=FitH`}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
