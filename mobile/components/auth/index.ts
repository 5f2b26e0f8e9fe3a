export { AccountGate } from './AccountGate';
export { CITY_FIELD, NAME_FIELD } from './accountFields';
