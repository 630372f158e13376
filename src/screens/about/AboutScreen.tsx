import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import appConfig from '../../../app.json';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Card, ListCard } from '../../shared/ui/Card';
import { GradientFill } from '../../shared/ui/GradientFill';
import { FileTextIcon } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { Logo } from '../../shared/ui/Logo';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { RootScreenProps } from '../../widgets/navigation/routes';

const SECTIONS = ['disclaimer', 'privacy'] as const;

export const AboutScreen = ({ navigation }: RootScreenProps<'About'>): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <ScrollContent>
        <Card style={styles.brand}>
          <GradientFill variant="header" />
          <Logo size={56} />
          <AppText variant="title" color="onGradient">
            {t('common.appName')}
          </AppText>
          <AppText variant="label" color="onGradient">
            {t('about.version', { version: appConfig.version })}
          </AppText>
        </Card>
        {SECTIONS.map(section => (
          <Card key={section}>
            <AppText role="heading" variant="heading">
              {t(`about.${section}.title`)}
            </AppText>
            {t(`about.${section}.paragraphs`, { returnObjects: true }).map(paragraph => (
              <AppText key={paragraph} color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
        <ListCard>
          <ListRow
            icon={FileTextIcon}
            label={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    brand: {
      alignItems: 'center',
      gap: 4,
      paddingVertical: 24,
      overflow: 'hidden',
      backgroundColor: palette.headerMiddle,
    },
  }),
);
