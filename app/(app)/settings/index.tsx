export { SettingsScreen as default } from '@/modules/composite/settingsMenu/screens/SettingsScreen';
