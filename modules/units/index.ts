export { UnitPickerSheet } from './components/UnitPickerSheet';
export { formatUtcOffset, getTimeZoneCity } from './useRegionOptions';
