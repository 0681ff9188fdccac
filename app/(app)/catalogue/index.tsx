export { CatalogueScreen as default } from '@/modules/orders/screens/CatalogueScreen';
