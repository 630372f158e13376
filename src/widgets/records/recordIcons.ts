import { ActivityIcon, PillIcon, RulerIcon, SyringeIcon } from '../../shared/ui/icons';

export const ROUTE_ICONS = { injection: SyringeIcon, oral: PillIcon };
export const RECORD_TYPE_ICONS = { dose: SyringeIcon, body: RulerIcon, symptom: ActivityIcon };
