import type { ReactElement } from 'react';
import { AppText } from './AppText';

type LabelWithDetailProps = { label: string; detail?: string };

export const LabelWithDetail = ({ label, detail }: LabelWithDetailProps): ReactElement => (
  <>
    <AppText>{label}</AppText>
    {detail !== undefined && (
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    )}
  </>
);
