import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../theme/metrics';
import { AppText } from './AppText';

type SectionLabelProps = { text: string; isFootnote?: boolean };

/** Secondary text between cards, aligned with their content. */
export const SectionLabel = ({ text, isFootnote }: SectionLabelProps): ReactElement => (
  <AppText
    role={isFootnote ? undefined : 'heading'}
    variant={isFootnote ? 'caption' : 'label'}
    color="textSecondary"
    style={styles.label}
  >
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  label: { paddingHorizontal: CARD_PADDING },
});
