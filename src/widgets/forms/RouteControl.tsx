import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES, type Route } from '../../features/records/model';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { ROUTE_ICONS } from '../records/recordIcons';

type RouteControlProps = { value: Route | null; onChange: (route: Route) => void };

export const RouteControl = ({ value, onChange }: RouteControlProps): ReactElement => {
  const { t } = useTranslation();
  const options = ROUTES.map(route => ({
    value: route,
    label: t(`records.routes.${route}`),
    icon: ROUTE_ICONS[route],
  }));
  return (
    <SegmentedControl
      label={t('records.route')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};
