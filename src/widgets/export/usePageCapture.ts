import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ReportPage } from '../../features/export/pdf/layoutReport';
import { CAPTURE_JPEG_QUALITY } from '../../features/export/pdf/writePdf';
import { useDevice } from '../../features/state/hooks';

export type DisplayedPage = {
  page: ReportPage;
  pageIndex: number;
  viewRef: RefObject<View | null>;
  onDisplayed: () => void;
};

type PageCapture = {
  /** The caller must render this with `PdfPageView`. */
  displayedPage: DisplayedPage | null;
  /** Displays `page` and resolves to its base64 JPEG. Rejects once `signal` is aborted. */
  capturePage: (page: ReportPage, pageIndex: number, signal: AbortSignal) => Promise<string>;
  clearPage: () => void;
};

export function usePageCapture(): PageCapture {
  const { captureView } = useDevice();
  const viewRef = useRef<View>(null);
  const [displayedPage, setDisplayedPage] = useState<DisplayedPage | null>(null);

  function displayPage(page: ReportPage, pageIndex: number, signal: AbortSignal): Promise<void> {
    return new Promise(resolve => {
      const finishWaiting = (): void => {
        signal.removeEventListener('abort', finishWaiting);
        resolve();
      };
      signal.addEventListener('abort', finishWaiting);

      setDisplayedPage({
        page,
        pageIndex,
        viewRef,
        onDisplayed: finishWaiting,
      });
    });
  }

  async function capturePage(
    page: ReportPage,
    pageIndex: number,
    signal: AbortSignal,
  ): Promise<string> {
    if (!signal.aborted) {
      await displayPage(page, pageIndex, signal);
    }
    if (signal.aborted || !viewRef.current) {
      throw new Error(`Capture of pageIndex ${pageIndex} was aborted`);
    }
    return captureView(viewRef.current, CAPTURE_JPEG_QUALITY);
  }

  return { displayedPage, capturePage, clearPage: () => setDisplayedPage(null) };
}
