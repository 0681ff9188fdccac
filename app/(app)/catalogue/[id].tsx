export { EditCatalogueItemScreen as default } from '@/modules/orders/screens/EditCatalogueItemScreen';
