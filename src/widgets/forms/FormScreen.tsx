import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../shared/ui/AppText';
import { ButtonRow } from '../../shared/ui/Button';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';
import { StackHeader } from '../layout/headers';
import { Screen, SCROLL_CONTENT_LAYOUT } from '../layout/Screen';

// Room below the focused field for its error or its suggestions.
const FOCUSED_FIELD_CLEARANCE = 72;

type FormScreenProps = {
  title: string;
  isModal?: boolean;
  /** The reason that the main button is disabled. */
  blocker: string | undefined;
  buttons: ReactNode;
  children: ReactNode;
};

export const FormScreen = ({
  title,
  isModal = true,
  blocker,
  buttons,
  children,
}: FormScreenProps): ReactElement => {
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text, a fixed footer and the keyboard together would cover the fields.
  const hasFixedFooter = !useIsLargeText();
  const footer = (
    <>
      {blocker !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {blocker}
        </AppText>
      )}
      <ButtonRow>{buttons}</ButtonRow>
    </>
  );

  return (
    <Screen
      header={<StackHeader title={title} isModal={isModal} />}
      footer={hasFixedFooter ? footer : undefined}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {!hasFixedFooter && footer}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: SCROLL_CONTENT_LAYOUT,
});
