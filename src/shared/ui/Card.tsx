import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, GAP, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/themeContext';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export const Card = ({ children, style }: CardProps): ReactElement => (
  <View style={[useStyles().card, style]}>{children}</View>
);

export const Divider = (): ReactElement => <View style={useStyles().divider} />;

/** A card whose children are rows, separated by dividers. */
export const ListCard = ({ children }: { children: ReactNode }): ReactElement => (
  <Card style={useStyles().list}>
    {Children.toArray(children).flatMap((row, index) =>
      index === 0 ? row : [<Divider key={index} />, row],
    )}
  </Card>
);

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    card: {
      gap: GAP,
      padding: CARD_PADDING,
      borderRadius: RADII.card,
      backgroundColor: palette.card,
    },
    list: { gap: 0, paddingVertical: 4, paddingHorizontal: 20 },
    divider: { height: 1, backgroundColor: palette.input },
  }),
);
