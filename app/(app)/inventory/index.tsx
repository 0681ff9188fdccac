export { InventoryScreen as default } from '@/modules/inventory/screens/InventoryScreen';
