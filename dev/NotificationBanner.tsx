import { useEffect, type ReactElement } from 'react';
import appConfig from '../app.json';
import { deliverNotifications, displayedNotifications } from './standIns/browserNotifier';
import { useObservable } from './standIns/observable';

const DELIVERY_POLL_INTERVAL_MS = 1000;

export const NotificationBanner = (): ReactElement | null => {
  const notification = useObservable(displayedNotifications).at(-1);
  useEffect(() => {
    const interval = setInterval(deliverNotifications, DELIVERY_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return notification ? (
    <div role="alert" className="banner" onClick={() => displayedNotifications.setValue([])}>
      <strong>{appConfig.displayName}</strong> <span>{notification.text}</span>
    </div>
  ) : null;
};
