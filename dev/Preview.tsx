import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/app/App';
import { createRecordStorage } from '../src/features/storage/recordStorage';
import { readRegion } from '../src/shared/region/readRegion';
import { NotificationBanner } from './NotificationBanner';
import { Panel } from './Panel';
import { createSampleRecords } from './sampleRecords';
import { browserDevice } from './standIns/browserDevice';

// These match the media query in preview.css.
const MIN_FRAMED_WIDTH = 900;
const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 44, right: 0, bottom: 18, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const Preview = ({ panelContainer }: { panelContainer: HTMLElement }): ReactElement => {
  const { width, height } = useWindowDimensions();
  const [isAppRunning, setIsAppRunning] = useState(true);
  const isFramed = width >= MIN_FRAMED_WIDTH;

  const loadSample = async (yearCount: number): Promise<void> => {
    setIsAppRunning(false);
    const now = Date.now();
    const records = createSampleRecords({
      yearCount,
      now,
      usesMetricSystem: readRegion().usesMetricSystem,
    });
    await createRecordStorage(browserDevice.files)
      .writeRecords(records, now)
      .finally(() => setIsAppRunning(true));
  };

  return (
    <SafeAreaFrameContext value={isFramed ? PHONE_FRAME : { x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
        {isAppRunning && <App device={browserDevice} />}
        <NotificationBanner />
        {isFramed && createPortal(<Panel onLoadSample={loadSample} />, panelContainer)}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};
