import type { ReactElement } from 'react';
import { getStoragePaths } from '../src/features/storage/storagePaths';
import { toOffsetTimestamp } from '../src/shared/dates/timeZone';
import { browserFileSystem, fileIndex, isDiskFull } from './standIns/browserFileSystem';
import { areNotificationsDenied, pendingNotifications } from './standIns/browserNotifier';
import { useObservable, type Observable } from './standIns/observable';

async function damageDataFile(): Promise<void> {
  const { dataFile } = getStoragePaths(browserFileSystem);
  const content =
    dataFile in fileIndex.getValue() ? atob(await browserFileSystem.readBase64(dataFile)) : '';
  await browserFileSystem.writeBase64(dataFile, btoa(content.slice(0, content.length / 2)));
}

const Checkbox = ({
  label,
  setting,
}: {
  label: string;
  setting: Observable<boolean>;
}): ReactElement => (
  <label>
    <input
      type="checkbox"
      checked={useObservable(setting)}
      onChange={event => setting.setValue(event.target.checked)}
    />{' '}
    {label}
  </label>
);

const LiveList = ({ title, items }: { title: string; items: string[] }): ReactElement => (
  <>
    <h2>{title}</h2>
    <ul aria-label={title}>
      {items.map(item => (
        <li key={item}>{item}</li>
      ))}
    </ul>
  </>
);

export const Panel = ({
  onLoadSample,
}: {
  onLoadSample: (yearCount: number) => void;
}): ReactElement => {
  const files = Object.entries(useObservable(fileIndex)).flatMap(([path, entry]) =>
    entry === 'directory' ? [] : `${path} (${entry.sizeBytes} bytes)`,
  );
  const notifications = useObservable(pendingNotifications).map(
    ({ fireAt, text }) => `${toOffsetTimestamp(fireAt)} ${text}`,
  );
  return (
    <>
      <button className="control" onClick={() => onLoadSample(2)}>
        Load 2 years
      </button>
      <button className="control" onClick={() => onLoadSample(20)}>
        Load 20 years
      </button>
      <button
        className="control"
        title="Reload the page to see the effect"
        onClick={damageDataFile}
      >
        Damage data file
      </button>
      <Checkbox label="Disk full" setting={isDiskFull} />
      <Checkbox label="Deny notifications" setting={areNotificationsDenied} />
      <LiveList title="Files" items={files.sort()} />
      <LiveList title="Scheduled notifications" items={notifications.sort()} />
    </>
  );
};
