import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { ChevronDownIcon, ChevronRightIcon } from '../../shared/ui/icons';
import { LabelWithDetail } from '../../shared/ui/LabelWithDetail';
import { LIST_ROW_LAYOUT } from '../../shared/ui/ListRow';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, SCROLL_CONTENT_LAYOUT } from '../../widgets/layout/Screen';
import licenses from './licenses.generated.json';

type License = { name: string; license: string; text: string };

const LicenseCard = ({ name, license, text }: License): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <FadePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <LabelWithDetail label={name} detail={license} />
        </View>
        <Icon source={isExpanded ? ChevronDownIcon : ChevronRightIcon} size={20} />
      </FadePressable>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" style={styles.licenseText}>
          {text}
        </AppText>
      )}
    </ListCard>
  );
};

const renderLicense = ({ item }: ListRenderItemInfo<License>): ReactElement => (
  <LicenseCard {...item} />
);

export const LicensesScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('about.licenses')} />}>
      <FlatList<License>
        data={licenses}
        keyExtractor={item => item.name}
        renderItem={renderLicense}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { ...SCROLL_CONTENT_LAYOUT, gap: 8 },
  row: LIST_ROW_LAYOUT,
  texts: { flex: 1 },
  licenseText: { paddingVertical: 12 },
});
