export { useLanguageSync } from './useLanguageSync';
export { useSaveSettings } from './useSaveSettings';
