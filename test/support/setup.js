import fc from 'fast-check';
import { initTranslations } from '../../src/features/translations/initTranslations';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
initTranslations();
setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
