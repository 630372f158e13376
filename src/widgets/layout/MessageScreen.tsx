import type { ReactElement, ReactNode } from 'react';
import type { IconSource } from '../../shared/ui/Icon';
import { MessagePanel } from '../../shared/ui/MessagePanel';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';
import { Screen, ScrollContent } from './Screen';

type MessageScreenProps = {
  icon: IconSource;
  title: string;
  message: string;
  buttons: ReactNode;
  children?: ReactNode;
};

/** A full-screen message with the buttons that lead on from it. */
export const MessageScreen = ({
  buttons,
  children,
  ...panelProps
}: MessageScreenProps): ReactElement => {
  const hasFixedButtons = !useIsLargeText();
  return (
    <Screen footer={hasFixedButtons ? buttons : undefined}>
      <ScrollContent isCentered>
        <MessagePanel {...panelProps} tone="symptom" size="screen" />
        {children}
        {!hasFixedButtons && buttons}
      </ScrollContent>
    </Screen>
  );
};
