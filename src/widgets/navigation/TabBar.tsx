import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { ChartLineIcon, HouseIcon, NotebookTextIcon, SettingsIcon } from '../../shared/ui/icons';
import type { TabRoutes } from './routes';

const TABS = {
  Today: { icon: HouseIcon, labelKey: 'today.title' },
  Log: { icon: NotebookTextIcon, labelKey: 'log.title' },
  Trends: { icon: ChartLineIcon, labelKey: 'trends.title' },
  Settings: { icon: SettingsIcon, labelKey: 'settings.title' },
} as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const handlePress = (): void => {
            // `useScrollToTop` listens for this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <FadePressable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              <Icon source={icon} color={color} size={26} />
              <AppText
                variant="tab"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </FadePressable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: palette.input, backgroundColor: palette.card },
    tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 6 },
  }),
);
