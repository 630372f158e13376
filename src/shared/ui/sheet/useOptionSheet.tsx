import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithCommas } from '../../text/joinText';
import { Button } from '../Button';
import { FadePressable } from '../FadePressable';
import { Icon } from '../Icon';
import { CheckIcon } from '../icons';
import { LabelWithDetail } from '../LabelWithDetail';
import { LIST_ROW_LAYOUT } from '../ListRow';
import type { Option } from '../option';
import { useOpenSheet } from './SheetHost';

/** Resolves to the chosen value, or to undefined if the sheet was dismissed. */
type ChooseOption = <Value>(
  title: string,
  options: Option<Value>[],
  selectedValue?: Value,
) => Promise<Value | undefined>;

export function useOptionSheet(): ChooseOption {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (title, options, selectedValue) =>
    openSheet(title, closeSheet => (
      <>
        <View>
          {options.map(({ value, label, detail, icon }) => (
            <FadePressable
              key={String(value)}
              aria-label={joinWithCommas(label, detail)}
              {...(selectedValue !== undefined && {
                role: 'radio',
                'aria-checked': value === selectedValue,
              })}
              onPress={() => closeSheet(value)}
              style={styles.option}
            >
              {icon && <Icon source={icon} />}
              <View style={styles.texts}>
                <LabelWithDetail label={label} detail={detail} />
              </View>
              {value === selectedValue && <Icon source={CheckIcon} color="accent" />}
            </FadePressable>
          ))}
        </View>
        <Button variant="neutral" label={t('common.cancel')} onPress={closeSheet} />
      </>
    ));
}

const styles = StyleSheet.create({
  option: LIST_ROW_LAYOUT,
  texts: { flex: 1 },
});
