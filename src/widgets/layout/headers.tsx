import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../shared/theme/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import { ChevronLeftIcon, CloseIcon } from '../../shared/ui/icons';
import { useRootNavigation } from '../navigation/routes';

type TabHeaderProps = { title: string; children?: ReactNode };

/** A large title, with `children` as trailing actions. */
export const TabHeader = ({ title, children }: TabHeaderProps): ReactElement => (
  <View style={[styles.header, styles.tabHeader]}>
    <AppText
      role="heading"
      variant="title"
      maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
    {children}
  </View>
);

type StackHeaderProps = { title: string; isModal?: boolean };

export const StackHeader = ({ title, isModal }: StackHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? CloseIcon : ChevronLeftIcon}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 8,
  },
  tabHeader: { paddingLeft: 20 },
  title: { flex: 1 },
});
