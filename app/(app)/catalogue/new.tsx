export { NewCatalogueItemScreen as default } from '@/modules/orders/screens/NewCatalogueItemScreen';
