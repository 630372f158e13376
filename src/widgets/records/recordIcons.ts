import { hasMeasurement } from '../../features/records/measurements';
import type { BodyDay } from '../../features/records/model';
import type { Tone } from '../../shared/theme/palette';
import type { IconSource } from '../../shared/ui/Icon';
import { ActivityIcon, PillIcon, RulerIcon, SyringeIcon } from '../../shared/ui/icons';

export const ROUTE_ICONS = { injection: SyringeIcon, oral: PillIcon };
export const RECORD_TYPE_ICONS = { dose: SyringeIcon, body: RulerIcon, symptom: ActivityIcon };

export function getBodyDayBadge(bodyDay: BodyDay): { icon: IconSource; tone: Tone } {
  const type = hasMeasurement(bodyDay) ? 'body' : 'symptom';
  return { icon: RECORD_TYPE_ICONS[type], tone: type };
}
